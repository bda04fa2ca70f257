import type { ErrorDefinitions } from '../core';

export const businessErrors = {} satisfies ErrorDefinitions;
