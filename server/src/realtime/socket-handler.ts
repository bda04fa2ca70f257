import type { ClientEventName, ClientEventResponse, clientEvents } from '@kho-zin/contract';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { z } from 'zod';
import type { ServerContext } from '../context';
import type { Actor, ActorFor } from '../services/access';

/** `data.actor` is the caller at connection time; null for a guest. */
export type ClientSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, { actor: Actor | null }>;

type EventDefinition<Name extends ClientEventName> = (typeof clientEvents)[Name];

/** A client event after authentication, authorization and validation. */
export interface SocketHandlerInput<Name extends ClientEventName> {
    socket: ClientSocket;
    actor: ActorFor<EventDefinition<Name>['access']>;
    payload: z.output<EventDefinition<Name>['payload']>;
}

export interface SocketHandler {
    name: ClientEventName;
    /** The handler checks the session in its own statement, so `actor` is not reloaded and only its `sessionId` holds. */
    checksSession?: boolean;
    handle(input: { socket: ClientSocket; actor: unknown; payload: unknown }): unknown;
}

export function handleSocketEvent<Name extends ClientEventName>(
    name: Name,
    handle: (input: SocketHandlerInput<Name>) => ClientEventResponse<Name> | Promise<ClientEventResponse<Name>>,
    options?: Pick<SocketHandler, 'checksSession'>
): SocketHandler {
    return { name, handle, ...options };
}

/** Subscribes one feature to its domain events and returns the client events that it handles. */
export type RealtimeFeature = (context: ServerContext, io: Server) => SocketHandler[];
