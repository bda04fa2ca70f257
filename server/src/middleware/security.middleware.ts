import type { IncomingMessage } from 'node:http';
import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import proxyAddress from 'proxy-addr';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { ServerOptions } from 'socket.io';
import { scaleRateLimit, type ServerConfig } from '../config';
import { AppError } from '../errors';

// Generous, because mobile carriers put many phones behind one address.
const REQUESTS_PER_MINUTE_PER_ADDRESS = 3000;

export function createSecurityHeaders({ requireHttps }: ServerConfig): RequestHandler {
    return helmet({
        strictTransportSecurity: requireHttps,
        contentSecurityPolicy: {
            // The panel shows protected images through object URLs.
            directives: { imgSrc: ["'self'", 'data:', 'blob:'], upgradeInsecureRequests: requireHttps ? [] : null }
        }
    });
}

/** Reports whether a trusted proxy received `request` over TLS. */
function isSecureConnection({ trustedProxies }: ServerConfig, request: IncomingMessage): boolean {
    const isTrustedProxy = proxyAddress.compile(trustedProxies);
    return (
        isTrustedProxy(request.socket.remoteAddress ?? '', 0) &&
        /^(https|wss)\b/.test(String(request.headers['x-forwarded-proto']))
    );
}

/** WebSocket upgrades bypass Express, so this repeats its HTTPS check and its per-address limit for them. */
export function createUpgradeCheck(config: ServerConfig): ServerOptions['allowRequest'] {
    const limit = scaleRateLimit(config, REQUESTS_PER_MINUTE_PER_ADDRESS);
    const rateLimiter = new RateLimiterMemory({ points: limit, duration: 60 });
    return (request, respond) => {
        if (config.requireHttps && !isSecureConnection(config, request)) return respond('HTTPS is required.', false);
        rateLimiter.consume(ipKeyGenerator(proxyAddress(request, config.trustedProxies) ?? '')).then(
            () => respond(null, true),
            () => respond(`This address exceeded ${limit} connections per minute.`, false)
        );
    };
}

export const rejectPlainHttp: RequestHandler = (request, _response, next) => {
    if (!request.secure)
        throw new AppError('https_required', 'The request must use HTTPS through a proxy listed in TRUSTED_PROXIES.');
    next();
};

export function createAddressRateLimit(config: ServerConfig): RequestHandler {
    const limit = scaleRateLimit(config, REQUESTS_PER_MINUTE_PER_ADDRESS);
    return rateLimit({
        windowMs: 60_000,
        limit,
        legacyHeaders: false,
        validate: { xForwardedForHeader: false, forwardedHeader: false },
        handler: (_request, _response, next) =>
            next(
                new AppError('rate_limited', `This address exceeded ${limit} requests per minute.`, {
                    retryAfterSeconds: 60
                })
            )
    });
}
