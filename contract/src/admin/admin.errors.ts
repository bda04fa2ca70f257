import type { ErrorDefinitions } from '../core';

export const adminErrors = {} satisfies ErrorDefinitions;
