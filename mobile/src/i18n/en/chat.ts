import type { Translation } from '../translation';
import type { chat as vietnamese } from '../vi/chat';

export const chat: Translation<typeof vietnamese> = {};
