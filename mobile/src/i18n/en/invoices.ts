import type { Translation } from '../translation';
import type { invoices as vietnamese } from '../vi/invoices';

export const invoices: Translation<typeof vietnamese> = {};
