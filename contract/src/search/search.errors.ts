import type { ErrorDefinitions } from '../core';

export const searchErrors = {} satisfies ErrorDefinitions;
