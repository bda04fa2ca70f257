export * from './consultant.schemas';
export * from './partner.schemas';
export * from './partners.errors';
export * from './partners.routes';
export * from './redemption.schemas';
export * from './voucher-code';
export * from './voucher-status';
export * from './voucher.schemas';
