import type { Translation } from '../translation';
import type { catalog as vietnamese } from '../vi/catalog';

export const catalog: Translation<typeof vietnamese> = {};
