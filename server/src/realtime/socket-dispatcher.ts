import { randomUUID } from 'node:crypto';
import { clientEvents, type ClientEventDefinition } from '@kho-zin/contract';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { scaleRateLimit } from '../config';
import type { ServerContext } from '../context';
import { AppError, requireFound } from '../errors';
import { reportError } from '../middleware/error-report';
import { parseInput } from '../middleware/validation';
import { assertAccessLevel } from '../services/access';
import { authenticateSession } from '../services/auth';
import type { ClientSocket, SocketHandler } from './socket-handler';

const RATE_WINDOW_SECONDS = 10;
const MAX_EVENTS_PER_WINDOW = 100;

/** Returns a function that routes a socket's events to `handlers`, with the checks that HTTP requests get. */
export function createSocketDispatcher(
    context: ServerContext,
    handlers: SocketHandler[]
): (socket: ClientSocket) => void {
    const handlersByName = new Map<unknown, SocketHandler>(handlers.map((handler) => [handler.name, handler]));
    const eventLimit = scaleRateLimit(context.config, MAX_EVENTS_PER_WINDOW);
    const rateLimiter = new RateLimiterMemory({ points: eventLimit, duration: RATE_WINDOW_SECONDS });

    async function assertWithinRateLimit(socket: ClientSocket): Promise<void> {
        await rateLimiter.consume(socket.data.actor?.userId ?? socket.id).catch(() => {
            throw new AppError('rate_limited', `More than ${eventLimit} events in ${RATE_WINDOW_SECONDS} seconds.`, {
                retryAfterSeconds: RATE_WINDOW_SECONDS
            });
        });
    }

    async function handleEvent(socket: ClientSocket, name: unknown, input: unknown): Promise<unknown> {
        const handler = requireFound(handlersByName.get(name), 'The socket event');
        const definition: ClientEventDefinition = clientEvents[handler.name];
        let { actor } = socket.data;
        // Any other access level depends on memberships, which must be current.
        const skipsReload = handler.checksSession && definition.access === 'user';
        if (actor && !skipsReload) actor = await authenticateSession(context, actor.sessionId);
        assertAccessLevel(actor, definition.access);
        return handler.handle({ socket, actor, payload: parseInput(definition.payload, input, 'payload') });
    }

    return (socket) => {
        // One event at a time per socket, so that messages are stored in the order in which they were sent.
        let previousEvent: Promise<unknown> = Promise.resolve();
        socket.onAny(async (name: unknown, ...args: unknown[]) => {
            const acknowledge = args.find((argument) => typeof argument === 'function');
            try {
                await assertWithinRateLimit(socket);
                const currentEvent = previousEvent.then(() => handleEvent(socket, name, args[0]));
                previousEvent = currentEvent.catch(() => undefined);
                const result = await currentEvent;
                acknowledge?.(result);
            } catch (error) {
                const { body } = reportError(context.logger, error, randomUUID());
                acknowledge?.(body);
            }
        });
    };
}
