import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/useErrorText';
import { hasErrorCode } from '../../utils/ApiError';
import { EmptyState } from './EmptyState';

const APPEARANCES = [
    { code: 'offline', icon: 'cloud-offline-outline', tone: 'amber', titleKey: 'error.offlineTitle' },
    { code: 'not_found', icon: 'help-circle-outline', tone: 'brand', titleKey: 'error.notFoundTitle' },
    { code: 'forbidden', icon: 'lock-closed-outline', tone: 'brand', titleKey: 'error.forbiddenTitle' }
] as const;
const DEFAULT_APPEARANCE = { icon: 'alert-circle-outline', tone: 'red', titleKey: 'error.title' } as const;

interface ErrorStateProps {
    error: unknown;
    onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
    const { t } = useTranslation('ui');
    const getErrorText = useErrorText();
    const { icon, tone, titleKey } = APPEARANCES.find(({ code }) => hasErrorCode(error, code)) ?? DEFAULT_APPEARANCE;
    return (
        <EmptyState
            icon={icon}
            tone={tone}
            title={t(titleKey)}
            message={getErrorText(error)}
            action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
        />
    );
}
