import { credentialsSchema, type Credentials, type User } from '@kho-zin/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { getSessionState, refreshSession, signIn, subscribeToSession, type SessionState } from '../services/session';
import { useSchemaForm, type SchemaForm } from './useSchemaForm';

export function useSession(): SessionState {
    return useSyncExternalStore(subscribeToSession, getSessionState);
}

export function useCurrentUser(): User {
    const session = useSession();
    if (!('user' in session)) throw new Error(`useCurrentUser was called with session status "${session.status}"`);
    return session.user;
}

/** Exchanges the refresh cookie, if there is one, for a session. */
export function useSessionRestore(): UseQueryResult<null> {
    return useQuery({ queryKey: ['session-restore'], queryFn: () => refreshSession().then(() => null) });
}

export function useSignInForm(initialLogin: string): SchemaForm<Credentials> {
    return useSchemaForm({
        schema: credentialsSchema,
        initialValues: { login: initialLogin, password: '' },
        onSubmit: signIn
    });
}
