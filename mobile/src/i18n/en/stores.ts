import type { Translation } from '../translation';
import type { stores as vietnamese } from '../vi/stores';

export const stores: Translation<typeof vietnamese> = {};
