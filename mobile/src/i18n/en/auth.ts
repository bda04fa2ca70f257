import type { Translation } from '../translation';
import type { auth as vietnamese } from '../vi/auth';

export const auth: Translation<typeof vietnamese> = {};
