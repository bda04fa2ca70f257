import type { Translation } from '../translation';
import type { search as vietnamese } from '../vi/search';

export const search: Translation<typeof vietnamese> = {};
