export type VouchersTables = object;
