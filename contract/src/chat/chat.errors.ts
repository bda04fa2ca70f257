import type { ErrorDefinitions } from '../core';

export const chatErrors = {} satisfies ErrorDefinitions;
