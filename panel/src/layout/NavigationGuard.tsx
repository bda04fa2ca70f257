import { useWindowEvent } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useBlocker } from 'react-router';
import { DiscardChangesModal } from '../components/dialogs/DiscardChangesModal';
import { hasUnsavedChanges } from '../hooks/useUnsavedChangesGuard';

export function NavigationGuard(): ReactElement {
    const blocker = useBlocker(
        ({ currentLocation, nextLocation }) => hasUnsavedChanges() && currentLocation.pathname !== nextLocation.pathname
    );
    useWindowEvent('beforeunload', (event) => {
        if (hasUnsavedChanges()) event.preventDefault();
    });
    return (
        <DiscardChangesModal
            isOpen={blocker.state === 'blocked'}
            onKeep={() => blocker.reset?.()}
            onDiscard={() => blocker.proceed?.()}
        />
    );
}
