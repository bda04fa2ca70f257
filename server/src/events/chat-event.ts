export type ChatEvent = never;
