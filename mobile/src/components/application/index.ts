export * from './ApplicationOffer';
export * from './ApplicationStatusCard';
export * from './WithdrawButton';
