export * from './voucher-issuance.service';
