import { formatNumber, pointsRoutes } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PointsRow } from '../../components/orders';
import {
    EmptyState,
    GradientCard,
    IconCircle,
    PagedList,
    Row,
    Screen,
    ScreenHeader,
    SectionHeader,
    Text,
    ValueBlock
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/types';

function PointsHeader({ balance }: { balance: number }): ReactNode {
    const { t } = useTranslation('orders');
    return (
        <>
            <GradientCard testID="points-balance">
                <Row gap="md">
                    <IconCircle icon="sparkles" tone="onBrand" size={56} />
                    <ValueBlock
                        flex
                        isOnBrand
                        label={t('points.balance')}
                        value={t('points.amount', { points: formatNumber(balance) })}
                        valueVariant="headline"
                        valueColor="goldOnBrand"
                    />
                </Row>
                <Text variant="small" color="onBrandMuted">
                    {t('points.explanation')}
                </Text>
            </GradientCard>
            <SectionHeader title={t('points.history')} />
        </>
    );
}

export function PointsScreen({ navigation }: ScreenProps<'Points'>): ReactNode {
    const { t } = useTranslation('orders');
    const isPartner = Boolean(useCurrentUser()?.partner);
    const query = usePagedQuery(pointsRoutes.getPointsHistory, { query: {} }, { persist: true });
    const balance = query.data?.pages[0]?.balance;
    const applyAction = { label: t('points.becomePartner'), onPress: () => navigation.navigate('PartnerApplication') };
    return (
        <Screen header={<ScreenHeader title={t('points.title')} />} isScrollable={false}>
            <PagedList
                query={query}
                header={balance !== undefined && <PointsHeader balance={balance} />}
                getKey={(transaction) => transaction.id}
                renderItem={(transaction) => <PointsRow transaction={transaction} />}
                empty={
                    <EmptyState
                        icon="sparkles-outline"
                        tone="gold"
                        title={t('points.emptyTitle')}
                        message={t('points.emptyMessage')}
                        action={isPartner ? undefined : applyAction}
                    />
                }
            />
        </Screen>
    );
}
