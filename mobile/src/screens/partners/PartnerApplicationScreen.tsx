import { isActivePartnerStatus, type ManagedPartner } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PartnerApplicationProgress } from '../../components/partners/PartnerApplicationProgress';
import { PartnerOffer } from '../../components/partners/PartnerOffer';
import { Button, QueryView, Screen, ScreenHeader } from '../../components/ui';
import { useOwnPartner } from '../../hooks/partners/useOwnPartner';
import { useAppMode } from '../../hooks/useAppMode';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function NextStepButton({ partner }: { partner: ManagedPartner | null }): ReactNode {
    const { t } = useTranslation('partners');
    const navigation = useAppNavigation();
    const { availableModes, switchMode } = useAppMode();
    const openForm = (): void => navigation.navigate('PartnerApplicationForm');

    if (!partner) return <Button label={t('application.start')} trailingIcon="arrow-forward" onPress={openForm} />;
    if (partner.status === 'submitted')
        return <Button label={t('application.edit')} variant="outline" onPress={openForm} />;
    if (!isActivePartnerStatus(partner.status)) return <Button label={t('application.correct')} onPress={openForm} />;
    return (
        <Button
            label={t('application.openPartnerMode')}
            icon="construct-outline"
            isDisabled={!availableModes.includes('partner')}
            onPress={() => switchMode('partner')}
        />
    );
}

export function PartnerApplicationScreen(): ReactNode {
    const { t } = useTranslation('partners');
    const query = useOwnPartner();
    return (
        <Screen
            header={<ScreenHeader title={t('application.title')} />}
            footer={query.data && <NextStepButton partner={query.data.partner} />}
            onRefresh={query.refetch}
        >
            <QueryView query={query}>
                {({ partner }) => (partner ? <PartnerApplicationProgress partner={partner} /> : <PartnerOffer />)}
            </QueryView>
        </Screen>
    );
}
