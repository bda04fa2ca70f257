import type { ParsedPart, RouteDefinition, RouteResponse } from '@kho-zin/contract';
import type { Request, Response } from 'express';
import type { ServerContext } from '../context';
import type { ActorFor } from '../services/access';
import type { FileContent, UploadedFile } from '../services/files';
import type { IdempotencyKey } from '../services/idempotency';

/** A request after authentication, authorization and validation. */
export interface HandlerInput<Route extends RouteDefinition> {
    context: ServerContext;
    actor: ActorFor<Route['access']>;
    params: ParsedPart<Route, 'params'>;
    query: ParsedPart<Route, 'query'>;
    body: ParsedPart<Route, 'body'>;
    file: Route extends { upload: object } ? UploadedFile : undefined;
    /** Null when the request has no Idempotency-Key header. */
    idempotencyKey: IdempotencyKey | null;
    clientAddress: string;
    request: Request;
    response: Response;
}

type HandlerResult<Route extends RouteDefinition> = Route['response'] extends 'file'
    ? FileContent
    : Route['response'] extends 'empty'
      ? unknown
      : RouteResponse<Route>;

export interface RouteHandler {
    route: RouteDefinition;
    handle(input: Record<keyof HandlerInput<RouteDefinition>, unknown>): unknown;
}

/** Binds a contract route to its implementation, whose input and result types follow from the route. */
export function handleRoute<Route extends RouteDefinition>(
    route: Route,
    handle: (input: HandlerInput<Route>) => HandlerResult<Route> | Promise<HandlerResult<Route>>
): RouteHandler {
    return { route, handle };
}
