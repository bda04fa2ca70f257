import type { ErrorDefinitions } from '../core';

export const partnerErrors = {} satisfies ErrorDefinitions;
