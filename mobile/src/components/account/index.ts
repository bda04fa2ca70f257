export * from './AddressCard';
export * from './AddressFields';
export * from './initialValues';
export * from './VatFields';
