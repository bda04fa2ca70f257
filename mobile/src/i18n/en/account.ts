import type { Translation } from '../translation';
import type { account as vietnamese } from '../vi/account';

export const account: Translation<typeof vietnamese> = {};
