export * from './partners.errors';
export * from './partners.routes';
export * from './voucher-status';
