import type { User } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelDeletion } from '../../hooks/account/useCancelDeletion';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePublicSettings } from '../../hooks/usePublicSettings';
import { formatErasureTime } from '../../utils/erasureTime';
import { Notice } from '../ui';

/** The most urgent thing that the account needs from its user, if any. */
export function AccountNotice({ user }: { user: User }): ReactNode {
    const { t } = useTranslation('account');
    const { navigate } = useAppNavigation();
    const { cancelDeletion } = useCancelDeletion();
    const isSmsAvailable = usePublicSettings()?.isSmsAvailable ?? true;

    if (user.deletionRequestedAt) {
        return (
            <Notice
                tone="red"
                title={t('deletion.pendingTitle')}
                message={t('deletion.pendingMessage', formatErasureTime(user.deletionRequestedAt))}
                action={{ label: t('deletion.cancel'), onPress: cancelDeletion }}
            />
        );
    }
    if (user.isEmailVerified || (!user.email && isSmsAvailable)) return null;
    const action = user.email ? 'verify' : 'add';
    return (
        <Notice
            icon="mail-outline"
            message={t(`emailNotice.${action}`)}
            action={{ label: t(`login.email.${action}`), onPress: () => navigate('LoginEditor', { kind: 'email' }) }}
        />
    );
}
