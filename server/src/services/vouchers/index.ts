export * from './voucher-issuance.service';
export * from './voucher-views.repository';
