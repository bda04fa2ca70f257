import type { ErrorDefinitions } from '../core';

export const diagramErrors = {} satisfies ErrorDefinitions;
