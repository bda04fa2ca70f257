import type { RateLimit } from '../rate-limits';

const QUARTER_HOUR_SECONDS = 15 * 60;
const HOUR_SECONDS = 60 * 60;

export const PASSWORD_FAILURES_PER_LOGIN: RateLimit = {
    name: 'password-login',
    limit: 10,
    windowSeconds: QUARTER_HOUR_SECONDS
};
export const PASSWORD_FAILURES_PER_ADDRESS: RateLimit = {
    name: 'password-address',
    limit: 60,
    windowSeconds: QUARTER_HOUR_SECONDS
};
export const REGISTRATIONS_PER_ADDRESS: RateLimit = {
    name: 'register-address',
    limit: 120,
    windowSeconds: HOUR_SECONDS
};
export const CODE_REQUESTS_PER_LOGIN: RateLimit = { name: 'code-request-login', limit: 5, windowSeconds: HOUR_SECONDS };
export const CODE_REQUESTS_PER_ADDRESS: RateLimit = {
    name: 'code-request-address',
    limit: 30,
    windowSeconds: HOUR_SECONDS
};
export const CODE_ATTEMPTS_PER_ADDRESS: RateLimit = {
    name: 'code-attempt-address',
    limit: 60,
    windowSeconds: HOUR_SECONDS
};
export const CODE_REQUESTS_PER_ACCOUNT: RateLimit = {
    name: 'code-request-account',
    limit: 10,
    windowSeconds: HOUR_SECONDS
};
