import type { z } from 'zod';
import type { AccessLevel } from './route';

/** Payload schemas of the events that the server emits, by event name. */
export type ServerEventDefinitions = Record<string, z.ZodType>;

/** An event that a client emits. The server acknowledges it with `response` or with the API's error shape. */
export interface ClientEventDefinition {
    access: AccessLevel;
    payload: z.ZodType;
    response: z.ZodType;
}

export type ClientEventDefinitions = Record<string, ClientEventDefinition>;
