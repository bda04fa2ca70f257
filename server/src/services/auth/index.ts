export { authenticateSession, authenticateToken } from './authentication.service';
export * from './login-change.service';
export * from './password.service';
export * from './push-token.service';
export { buildSessionUserQuery } from './session-actor.repository';
export * from './sessions.service';
export * from './sign-in.service';
export { getTokenExpiry } from './tokens';
