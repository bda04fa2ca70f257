import type { Translation } from '../translation';
import type { notifications as vietnamese } from '../vi/notifications';

export const notifications: Translation<typeof vietnamese> = {};
