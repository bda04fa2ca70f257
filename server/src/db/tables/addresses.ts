export type AddressesTables = object;
