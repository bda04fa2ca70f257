import { storeRoutes } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OWN_STORE_ROUTES } from '../../hooks/stores/useOwnStore';
import { useApiMutation } from '../../hooks/useApiMutation';
import { ApplicationOffer } from '../application';

const BENEFITS = [
    { key: 'badge', icon: 'shield-checkmark-outline', tone: 'blue' },
    { key: 'payment', icon: 'qr-code-outline', tone: 'green' },
    { key: 'phone', icon: 'phone-portrait-outline', tone: 'violet' }
] as const;

export function ApplicationIntro(): ReactNode {
    const { t } = useTranslation('stores');
    const join = useApiMutation(storeRoutes.joinStore, { invalidates: OWN_STORE_ROUTES, silentErrors: 'all' });
    return (
        <ApplicationOffer
            icon="storefront"
            title={t('application.introTitle')}
            message={t('application.introMessage')}
            benefits={BENEFITS.map(({ key, ...appearance }) => ({
                ...appearance,
                title: t(`application.benefits.${key}.title`),
                subtitle: t(`application.benefits.${key}.message`)
            }))}
            requirements={t('application.requirements')}
            joinHint={t('join.entryHint')}
            onJoin={(body) => join.mutateAsync({ body })}
        />
    );
}
