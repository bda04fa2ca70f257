import type { ErrorDefinitions } from '../core';

export const orderErrors = {} satisfies ErrorDefinitions;
