import type { Translation } from '../translation';
import type { business as vietnamese } from '../vi/business';

export const business: Translation<typeof vietnamese> = {};
