import type { ErrorDefinitions } from '../core';

export const invoiceErrors = {} satisfies ErrorDefinitions;
