import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../stores/dialogStore';
import { useSessionStore } from '../../stores/sessionStore';
import { formatErasureTime } from '../../utils/erasureTime';
import { useCurrentUser } from '../useCurrentUser';
import { useCancelDeletion } from './useCancelDeletion';

/** Offers to cancel a pending deletion at each sign-in. */
export function usePendingDeletionPrompt(): void {
    const { t } = useTranslation('account');
    const user = useCurrentUser();
    const isExpired = useSessionStore((state) => state.isExpired);
    const { cancelDeletion } = useCancelDeletion();
    const signedInUserId = isExpired ? undefined : user?.id;
    const previousUserId = useRef(signedInUserId);

    useEffect(() => {
        const hasJustSignedIn = signedInUserId !== undefined && signedInUserId !== previousUserId.current;
        previousUserId.current = signedInUserId;
        if (!hasJustSignedIn || !user?.deletionRequestedAt) return;
        void confirmAction({
            title: t('deletion.pendingTitle'),
            message: t('deletion.promptMessage', formatErasureTime(user.deletionRequestedAt)),
            confirmLabel: t('deletion.cancel'),
            cancelLabel: t('deletion.keepRequest')
        }).then((isConfirmed) => isConfirmed && cancelDeletion());
    });
}
