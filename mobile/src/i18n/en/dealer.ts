import type { Translation } from '../translation';
import type { dealer as vietnamese } from '../vi/dealer';

export const dealer: Translation<typeof vietnamese> = {};
