export type ImportsTables = object;
