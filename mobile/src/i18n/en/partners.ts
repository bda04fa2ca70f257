import type { Translation } from '../translation';
import type { partners as vietnamese } from '../vi/partners';

export const partners: Translation<typeof vietnamese> = {};
