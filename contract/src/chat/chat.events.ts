import type { ClientEventDefinitions, ServerEventDefinitions } from '../core';

export const chatServerEvents = {} satisfies ServerEventDefinitions;

export const chatClientEvents = {} satisfies ClientEventDefinitions;
