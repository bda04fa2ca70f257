import type { z } from 'zod';

export const API_PREFIX = '/api/v1';
export const IDEMPOTENCY_KEY_HEADER = 'Idempotency-Key';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/**
 * The membership that a route requires. `public` also identifies a signed-in caller, so that prices follow the tier.
 * Access to a specific order, store or conversation is checked by the service that loads it.
 */
export type AccessLevel = 'public' | 'user' | 'staff' | 'storeOwner' | 'partner' | 'partnerOwner' | 'admin';

export interface RouteDefinition {
    method: HttpMethod;
    /** Express-style path under API_PREFIX. */
    path: string;
    summary: string;
    access: AccessLevel;
    /** A public route that does not identify the caller, so an expired token cannot fail it. */
    ignoresToken?: true;
    params?: z.ZodObject;
    query?: z.ZodObject;
    /** JSON body, or the text fields of a multipart request when `upload` is set. */
    body?: z.ZodType;
    /** Makes the request multipart, with one part named `file`. */
    upload?: { maxBytes: number };
    /** The route honors the Idempotency-Key header. */
    idempotent?: true;
    /** JSON schema, `file` for a binary download, or `empty` for 204. */
    response: z.ZodType | 'file' | 'empty';
}

/** Preserves the literal types from which the server and both clients derive their signatures. */
export function defineRoute<const Route extends RouteDefinition>(route: Route): Route {
    return route;
}

type RequestPart = 'params' | 'query' | 'body';

/** A request part after validation, as the server's handler receives it. */
export type ParsedPart<Route extends RouteDefinition, Part extends RequestPart> =
    Route extends Record<Part, z.ZodType> ? z.output<Route[Part]> : undefined;

/** A request part before validation, as a client sends it. */
export type InputPart<Route extends RouteDefinition, Part extends RequestPart> =
    Route extends Record<Part, z.ZodType> ? z.input<Route[Part]> : undefined;

/** The arguments of a client call. `UploadFile` is the client platform's representation of a file. */
export type RouteRequest<Route extends RouteDefinition, UploadFile = never> = (Route extends { params: z.ZodType }
    ? { params: InputPart<Route, 'params'> }
    : unknown) &
    (Route extends { query: z.ZodType } ? { query?: InputPart<Route, 'query'> } : unknown) &
    (Route extends { body: z.ZodType } ? { body: InputPart<Route, 'body'> } : unknown) &
    (Route extends { upload: object } ? { file: UploadFile } : unknown) &
    (Route extends { idempotent: true } ? { idempotencyKey?: string } : unknown);

export type RouteResponse<Route extends RouteDefinition> = Route['response'] extends z.ZodType
    ? z.output<Route['response']>
    : undefined;

/** Returns the route's path, without API_PREFIX, with each `:name` replaced by its URL-encoded value. */
function buildRoutePath(route: RouteDefinition, params: Record<string, unknown> = {}): string {
    return route.path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(params[name])));
}

/** Returns the server-relative URL of a route, as replies carry it in fields such as `imageUrl`. */
export function buildRouteUrl(route: RouteDefinition, params: Record<string, unknown> = {}): string {
    return API_PREFIX + buildRoutePath(route, params);
}
