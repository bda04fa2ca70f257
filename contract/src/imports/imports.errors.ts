import type { ErrorDefinitions } from '../core';

export const importErrors = {} satisfies ErrorDefinitions;
