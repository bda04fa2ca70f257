import { formatMoney, formatNumber, isUnconfirmedStatus, type DeletionPreview } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Card, MenuCard, MenuRow, Row, ValueBlock } from '../ui';

function OpenOrders({ preview: { openOrders, openOrderCount } }: { preview: DeletionPreview }): ReactNode {
    const { t } = useTranslation('account');
    const { navigate } = useAppNavigation();
    const hiddenOrderCount = openOrderCount - openOrders.length;
    return (
        <MenuCard title={t('deletion.openOrders', { count: openOrderCount })}>
            {openOrders.map(({ id, code, storeName, status, total }) => (
                <MenuRow
                    key={id}
                    icon={isUnconfirmedStatus(status) ? 'close-circle-outline' : 'truck'}
                    tone={isUnconfirmedStatus(status) ? 'amber' : 'green'}
                    title={`${code} · ${formatMoney(total)}`}
                    subtitle={t(isUnconfirmedStatus(status) ? 'deletion.orderCancelled' : 'deletion.orderContinues', {
                        storeName
                    })}
                    onPress={() => navigate('OrderDetail', { orderId: id })}
                />
            ))}
            {hiddenOrderCount > 0 && (
                <MenuRow
                    title={t('deletion.moreOrders', { count: hiddenOrderCount })}
                    onPress={() => navigate('Orders')}
                />
            )}
        </MenuCard>
    );
}

/** What erasure does to this account. */
export function DeletionSummary({ preview }: { preview: DeletionPreview }): ReactNode {
    const { t } = useTranslation('account');
    return (
        <>
            <Card>
                <Row align="flex-start">
                    <ValueBlock
                        flex
                        valueVariant="title"
                        label={t('deletion.points')}
                        value={formatNumber(preview.pointsBalance)}
                    />
                    <ValueBlock
                        flex
                        valueVariant="title"
                        label={t('deletion.vouchers')}
                        value={formatNumber(preview.unusedVoucherCount)}
                    />
                </Row>
            </Card>
            {preview.openOrderCount > 0 && <OpenOrders preview={preview} />}
            <MenuCard title={t('deletion.erased')}>
                <MenuRow icon="person-outline" title={t('deletion.profile')} subtitle={t('deletion.profileDetail')} />
                <MenuRow
                    icon="chatbubbles-outline"
                    title={t('deletion.activity')}
                    subtitle={t('deletion.activityDetail')}
                />
            </MenuCard>
            <MenuCard title={t('deletion.kept')}>
                <MenuRow
                    icon="receipt-outline"
                    tone="neutral"
                    title={t('deletion.books')}
                    subtitle={t('deletion.booksDetail')}
                />
                <MenuRow
                    icon="truck"
                    tone="neutral"
                    title={t('deletion.unsettled')}
                    subtitle={t('deletion.unsettledDetail')}
                />
            </MenuCard>
        </>
    );
}
