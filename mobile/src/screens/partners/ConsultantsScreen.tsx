import { formatPhoneNumber, partnerRoutes } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardPlaque } from '../../components/consultants/BoardPlaque';
import { ConsultantCard } from '../../components/consultants/ConsultantCard';
import { EmptyState, IconButton, ListSkeleton, PagedList, Screen, ScreenHeader, ValueBlock } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { usePublicSettings } from '../../hooks/usePublicSettings';
import type { ScreenProps } from '../../navigation/types';

function HotlineBar({ hotline }: { hotline: string }): ReactNode {
    const { t } = useTranslation('partners');
    const callPhone = usePhoneCall();
    return (
        <ValueBlock
            label={t('hotline')}
            value={formatPhoneNumber(hotline)}
            valueVariant="title"
            valueColor="brand"
            right={
                <IconButton
                    icon="call"
                    variant="filled"
                    size={44}
                    label={t('callHotline')}
                    onPress={() => callPhone(hotline)}
                />
            }
        />
    );
}

export function ConsultantsScreen({ navigation }: ScreenProps<'Consultants'>): ReactNode {
    const { t } = useTranslation('partners');
    const hotline = usePublicSettings()?.hotline;
    const consultants = usePagedQuery(partnerRoutes.listConsultants, {}, { persist: true });
    return (
        <Screen
            header={<ScreenHeader title={t('board.title')} />}
            footer={hotline ? <HotlineBar hotline={hotline} /> : null}
            isScrollable={false}
        >
            <PagedList
                query={consultants}
                header={<BoardPlaque />}
                getKey={(consultant) => consultant.id}
                renderItem={(consultant) => <ConsultantCard consultant={consultant} />}
                skeleton={<ListSkeleton shape="card" count={3} />}
                empty={
                    <EmptyState
                        icon="ribbon-outline"
                        tone="gold"
                        title={t('board.emptyTitle')}
                        message={t('board.emptyMessage')}
                        action={{ label: t('board.openStores'), onPress: () => navigation.navigate('Stores') }}
                    />
                }
            />
        </Screen>
    );
}
