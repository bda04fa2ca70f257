import {
    formatMoney,
    formatNumber,
    ORDER_STATUS_TONES,
    PAY_METHOD_LABELS,
    radii,
    spacing,
    STORE_NEXT_ACTION_LABELS,
    type OrderSummary,
    type StoreNextAction
} from '@kho-zin/contract';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useLanguage } from '../../hooks/useLanguage';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { createStyles } from '../../hooks/useTheme';
import { ORDER_STATUS_ICONS } from '../orders';
import { OrderStatusChip, ProductImage } from '../product';
import { Card, CardAction, IconCircle, Row, Stack, Text, type IconName } from '../ui';
import { describeBuyer } from './buyerText';

const THUMBNAIL_COUNT = 2;

const NEXT_ACTION_ICONS: Record<StoreNextAction, IconName> = {
    review_proof: 'image-outline',
    confirm: 'cash-outline',
    create_batch: 'cube-outline',
    ship_batch: 'cube-outline',
    deliver_batch: 'truck',
    record_cash: 'cash-outline',
    pay_refund: 'arrow-undo-outline'
};

function describeProgress({ waitingProof, batchCount, status }: OrderSummary, t: TFunction<'dealer'>): string | null {
    if (waitingProof) return t('card.proofSent');
    if (batchCount > 0) return t('card.batchCount', { count: batchCount });
    return status === 'confirmed' ? t('card.noBatch') : null;
}

function ContentsStrip({ order }: { order: OrderSummary }): ReactNode {
    const { t } = useTranslation('dealer');
    const styles = useStyles();
    const { previewItems, lineCount } = order;
    const onlyItem = lineCount === 1 ? previewItems[0] : undefined;
    const contents = onlyItem
        ? `${onlyItem.name} × ${formatNumber(onlyItem.qty)}`
        : t('card.lineCount', { count: lineCount });
    return (
        <Row gap="xs" style={styles.strip}>
            {previewItems.slice(0, THUMBNAIL_COUNT).map((item) => (
                <ProductImage key={item.sku} imageUrl={item.imageUrl} size={28} />
            ))}
            <Text flex variant="caption" weight="medium" color="secondary" numberOfLines={2}>
                {[contents, describeProgress(order, t)].filter(Boolean).join(' · ')}
            </Text>
        </Row>
    );
}

export const DealerOrderCard = memo(function DealerOrderCard({ order }: { order: OrderSummary }): ReactNode {
    const { t } = useTranslation('dealer');
    const styles = useStyles();
    const language = useLanguage();
    const navigation = useAppNavigation();
    const isNarrowWindow = useIsNarrowWindow();
    const formatRelativeTime = useRelativeTime();
    const { id: orderId, code, status, nextAction } = order;
    const tone = ORDER_STATUS_TONES[status];
    const footer = nextAction && (
        <CardAction
            label={STORE_NEXT_ACTION_LABELS[nextAction][language]}
            tone={tone}
            onPress={() =>
                navigation.navigate(nextAction === 'create_batch' ? 'BatchEditor' : 'DealerOrder', { orderId })
            }
        />
    );
    return (
        <Card
            edgeTone={tone}
            padding="none"
            onPress={() => navigation.navigate('DealerOrder', { orderId })}
            footer={footer}
            testID="dealer-order-card"
        >
            <Stack style={styles.content}>
                <Row>
                    {!isNarrowWindow && (
                        <IconCircle
                            icon={nextAction ? NEXT_ACTION_ICONS[nextAction] : ORDER_STATUS_ICONS[status]}
                            tone={tone}
                            size={40}
                        />
                    )}
                    <Stack flex>
                        <Text variant="subheading">{code}</Text>
                        <Text variant="caption" color="muted" numberOfLines={1}>
                            {describeBuyer(order, t)}
                        </Text>
                    </Stack>
                    <OrderStatusChip status={status} />
                </Row>
                <ContentsStrip order={order} />
                <Row>
                    <Text variant="heading" weight="extrabold">
                        {formatMoney(order.total)}
                    </Text>
                    <Text flex variant="caption" color="muted" align="right">
                        {PAY_METHOD_LABELS[order.payMethod][language]} · {formatRelativeTime(order.createdAt)}
                    </Text>
                </Row>
            </Stack>
        </Card>
    );
});

const useStyles = createStyles(({ colors }) => ({
    content: { gap: 6, paddingTop: 10, paddingBottom: 6, paddingLeft: 18, paddingRight: 14 },
    strip: { paddingVertical: 2, paddingHorizontal: spacing.sm, borderRadius: radii.tag, backgroundColor: colors.inset }
}));
