import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState, type IconName } from '../ui';

interface SignInPromptProps {
    icon?: IconName;
    title?: string;
    message?: string;
}

/** The content of a screen or tab that a guest cannot use. */
export function SignInPrompt({ icon = 'lock-closed-outline', title, message }: SignInPromptProps): ReactNode {
    const { t } = useTranslation('auth');
    const navigation = useAppNavigation();
    return (
        <EmptyState
            icon={icon}
            title={title ?? t('prompt.title')}
            message={message ?? t('prompt.message')}
            action={{ label: t('signIn.submit'), onPress: () => navigation.navigate('SignIn') }}
            secondaryAction={{ label: t('signIn.register'), onPress: () => navigation.navigate('Register') }}
        />
    );
}
