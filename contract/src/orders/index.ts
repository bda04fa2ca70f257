export * from './orders.errors';
export * from './orders.routes';
export * from './order-status';
