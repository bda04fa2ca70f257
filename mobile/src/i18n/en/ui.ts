import type { Translation } from '../translation';
import type { ui as vietnamese } from '../vi/ui';

export const ui: Translation<typeof vietnamese> = {};
