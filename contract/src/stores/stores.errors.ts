import type { ErrorDefinitions } from '../core';

export const storeErrors = {} satisfies ErrorDefinitions;
