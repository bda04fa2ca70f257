import {
    catalogRoutes,
    formatDateTime,
    formatNumber,
    formatSignedNumber,
    STOCK_MOVEMENT_LABELS,
    type StockMovementEntry
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { BottomSheet, EmptyState, PagedList, Row, Stack, Text, type SheetProps } from '../ui';

function MovementRow({ movement }: { movement: StockMovementEntry }): ReactNode {
    const { t } = useTranslation('catalog');
    const label = STOCK_MOVEMENT_LABELS[movement.kind][useLanguage()];
    const { onHandDelta, reservedDelta } = movement;
    return (
        <Row align="flex-start">
            <Stack flex>
                <Text weight="semibold">{[label, movement.orderCode].filter(Boolean).join(' · ')}</Text>
                <Text variant="caption" color="muted">
                    {[formatDateTime(movement.createdAt), movement.actorName].filter(Boolean).join(' · ')}
                </Text>
            </Stack>
            <Stack align="flex-end">
                {onHandDelta === 0 ? (
                    <Text weight="bold" color="secondary">
                        {formatNumber(Math.abs(reservedDelta))}
                    </Text>
                ) : (
                    <Text weight="bold" color={onHandDelta > 0 ? 'success' : 'danger'}>
                        {formatSignedNumber(onHandDelta)}
                    </Text>
                )}
                <Text variant="caption" color="muted">
                    {t('stock.onHand', { quantity: formatNumber(movement.onHandAfter) })}
                </Text>
            </Stack>
        </Row>
    );
}

export function StockHistorySheet({ sku, ...sheetProps }: SheetProps & { sku: string }): ReactNode {
    const { t } = useTranslation('catalog');
    const movements = usePagedQuery(
        catalogRoutes.listStockMovements,
        { query: { sku } },
        { enabled: sheetProps.isOpen }
    );
    return (
        <BottomSheet {...sheetProps} title={t('editor.history')} subtitle={sku} isScrollable={false}>
            <PagedList
                query={movements}
                gap="lg"
                getKey={(movement) => String(movement.id)}
                renderItem={(movement) => <MovementRow movement={movement} />}
                empty={
                    <EmptyState
                        icon="time-outline"
                        title={t('editor.noHistory')}
                        message={t('editor.noHistoryMessage')}
                    />
                }
            />
        </BottomSheet>
    );
}
