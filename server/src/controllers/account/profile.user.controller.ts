import { accountRoutes } from '@kho-zin/contract';
import { findDeviceSessions, updateProfile } from '../../services/account';
import { confirmLogin, endSessions, requestLoginCode } from '../../services/auth';
import { handleRoute } from '../route-handler';

export const profileHandlers = [
    handleRoute(accountRoutes.updateProfile, ({ context, actor, body }) => updateProfile(context, actor.userId, body)),
    handleRoute(accountRoutes.requestLoginCode, ({ context, actor, body, clientAddress }) =>
        requestLoginCode(context, actor.userId, body, clientAddress)
    ),
    handleRoute(accountRoutes.confirmLogin, ({ context, actor, body, clientAddress }) =>
        confirmLogin(context, actor.userId, body, clientAddress)
    ),
    handleRoute(accountRoutes.listSessions, ({ context, actor, query }) =>
        findDeviceSessions(context.db, actor, query)
    ),
    handleRoute(accountRoutes.endSession, ({ context, actor, params }) =>
        endSessions(context, { userId: actor.userId, sessionId: params.id })
    ),
    handleRoute(accountRoutes.endOtherSessions, ({ context, actor }) =>
        endSessions(context, { userId: actor.userId, exceptSessionId: actor.sessionId })
    )
];
