import type { ErrorDefinitions } from '../core';

export const catalogErrors = {} satisfies ErrorDefinitions;
