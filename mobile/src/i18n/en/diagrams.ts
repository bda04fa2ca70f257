import type { Translation } from '../translation';
import type { diagrams as vietnamese } from '../vi/diagrams';

export const diagrams: Translation<typeof vietnamese> = {};
