import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportError } from '../../hooks/useReportError';
import { useSessionStore } from '../../stores/sessionStore';
import { EmptyState, Screen, ScreenHeader } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';
import { SignInPrompt } from './SignInPrompt';

interface ScreenBoundaryProps {
    requiresSignIn?: boolean;
    children: ReactNode;
}

/** Wraps every screen: contains its render errors, keeps guests out if required, and drops its state at sign-out. */
export function ScreenBoundary({ requiresSignIn = false, children }: ScreenBoundaryProps): ReactNode {
    const { t } = useTranslation();
    const reportError = useReportError();
    const { userId, signOutCount } = useSessionStore();
    const header = <ScreenHeader title={t('appName')} />;

    if (requiresSignIn && userId === null) {
        return (
            <Screen header={header}>
                <SignInPrompt />
            </Screen>
        );
    }

    const renderFallback = (retry: () => void): ReactNode => (
        <Screen header={header}>
            <EmptyState
                icon="construct-outline"
                title={t('screenError.title')}
                message={t('screenError.message')}
                action={{ label: t('screenError.retry'), onPress: retry }}
            />
        </Screen>
    );
    return (
        <ErrorBoundary key={signOutCount} onError={reportError} renderFallback={renderFallback}>
            {children}
        </ErrorBoundary>
    );
}
