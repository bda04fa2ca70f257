import { formatPhoneNumber } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { MenuCard, MenuRow, SectionHeader } from '../ui';

export function SupportLinks({ hotline }: { hotline: string | null }): ReactNode {
    const { t } = useTranslation('catalog');
    const navigation = useAppNavigation();
    const callPhone = usePhoneCall();
    return (
        <>
            <SectionHeader title={t('home.support')} />
            <MenuCard>
                <MenuRow
                    icon="construct-outline"
                    title={t('home.partners')}
                    subtitle={t('home.partnersHint')}
                    onPress={() => navigation.navigate('Partners')}
                />
                <MenuRow
                    icon="ribbon-outline"
                    tone="gold"
                    title={t('home.consultants')}
                    subtitle={t('home.consultantsHint')}
                    onPress={() => navigation.navigate('Consultants')}
                />
                {hotline !== null && (
                    <MenuRow
                        icon="headset-outline"
                        tone="green"
                        title={t('home.hotline')}
                        subtitle={formatPhoneNumber(hotline)}
                        onPress={() => callPhone(hotline)}
                    />
                )}
            </MenuCard>
        </>
    );
}
