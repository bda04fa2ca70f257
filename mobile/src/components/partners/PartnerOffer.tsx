import { formatNumber, partnerRoutes } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OWN_PARTNER_ROUTES } from '../../hooks/partners/useOwnPartner';
import { useApiMutation } from '../../hooks/useApiMutation';
import { usePublicSettings } from '../../hooks/usePublicSettings';
import { ApplicationOffer } from '../application';

const BENEFITS = [
    { name: 'reward', icon: 'sparkles-outline', tone: 'gold' },
    { name: 'directory', icon: 'location-outline', tone: 'blue' },
    { name: 'team', icon: 'people-outline', tone: 'green' }
] as const;

export function PartnerOffer(): ReactNode {
    const { t } = useTranslation('partners');
    const settings = usePublicSettings();
    const points = settings ? formatNumber(settings.installRewardPoints) : '—';
    const join = useApiMutation(partnerRoutes.joinPartner, { invalidates: OWN_PARTNER_ROUTES, silentErrors: 'all' });
    return (
        <ApplicationOffer
            icon="construct"
            title={t('application.introTitle')}
            message={t('application.introMessage')}
            benefits={BENEFITS.map(({ name, ...appearance }) => ({
                ...appearance,
                title: t(`application.benefits.${name}.title`, { points }),
                subtitle: t(`application.benefits.${name}.message`)
            }))}
            requirements={t('application.requirements')}
            joinHint={t('application.joinHint')}
            onJoin={(body) => join.mutateAsync({ body })}
        />
    );
}
