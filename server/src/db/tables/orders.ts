export type OrdersTables = object;
