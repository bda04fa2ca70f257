import { Center, Loader } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import type { ReactElement } from 'react';
import { ErrorState } from '../components/page/ErrorState';
import { useSession, useSessionRestore } from '../hooks/useSession';
import { SessionExpiredModal } from '../pages/session/SessionExpiredModal';
import { SignInPage } from '../pages/session/SignInPage';
import { Z_INDEXES } from '../theme/z-indexes';
import { PanelLayout } from './PanelLayout';

function SessionRestore(): ReactElement {
    const restore = useSessionRestore();
    return (
        <Center h="100dvh">
            {restore.isError ? <ErrorState query={restore} /> : <Loader role="status" aria-label="Đang tải" />}
        </Center>
    );
}

/** Sign-in replaces the page without changing the URL, so a deep link opens once the admin has signed in. */
export function SessionGate(): ReactElement {
    const session = useSession();
    if (session.status === 'unknown') return <SessionRestore />;
    if (session.status === 'signedOut') return <SignInPage />;
    return (
        <ModalsProvider modalProps={{ zIndex: Z_INDEXES.confirmation }}>
            <PanelLayout />
            {session.status === 'expired' && <SessionExpiredModal user={session.user} />}
        </ModalsProvider>
    );
}
