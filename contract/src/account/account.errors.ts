import type { ErrorDefinitions } from '../core';

export const accountErrors = {} satisfies ErrorDefinitions;
