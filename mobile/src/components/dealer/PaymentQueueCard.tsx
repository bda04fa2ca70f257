import {
    buildThumbnailUrl,
    formatMoney,
    getSettlingAmount,
    radii,
    spacing,
    STORE_NEXT_ACTION_LABELS,
    type OrderSummary,
    type PaymentRecordAction
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { createStyles } from '../../hooks/useTheme';
import { ProtectedImage } from '../layout/ProtectedImage';
import { OrderStatusChip } from '../product';
import { Card, CardAction, IconCircle, Row, Stack, Text, ValueBlock } from '../ui';
import { describeBuyer } from './buyerText';

const QUEUE_STYLES = {
    proofsToReview: { action: 'review_proof', tone: 'violet', icon: 'image-outline' },
    codToCollect: { action: 'record_cash', tone: 'green', icon: 'cash-outline' },
    refundsOwed: { action: 'pay_refund', tone: 'amber', icon: 'arrow-undo-outline' }
} as const;

interface PaymentQueueCardProps {
    order: OrderSummary;
    queue: keyof typeof QUEUE_STYLES;
    onRecord: (action: PaymentRecordAction) => void;
}

export function PaymentQueueCard({ order, queue, onRecord }: PaymentQueueCardProps): ReactNode {
    const { t } = useTranslation('dealer');
    const styles = useStyles();
    const language = useLanguage();
    const navigation = useAppNavigation();
    const formatRelativeTime = useRelativeTime();
    const { action, tone, icon } = QUEUE_STYLES[queue];
    const isReview = action === 'review_proof';
    const proof = isReview ? order.waitingProof : null;
    const amount = getSettlingAmount(isReview ? 'record_transfer' : action, order);
    const openOrder = (): void => navigation.navigate('DealerOrder', { orderId: order.id });
    const footer = (
        <CardAction
            label={STORE_NEXT_ACTION_LABELS[action][language]}
            tone={tone}
            onPress={isReview ? openOrder : () => onRecord(action)}
        />
    );
    return (
        <Card edgeTone={tone} padding="md" onPress={openOrder} footer={footer} testID="payment-queue-card">
            <Stack gap="sm" style={styles.content}>
                <Row>
                    <Stack flex>
                        <Text variant="subheading">{order.code}</Text>
                        <Text variant="caption" color="muted" numberOfLines={1}>
                            {describeBuyer(order, t)}
                        </Text>
                    </Stack>
                    <OrderStatusChip status={order.status} />
                </Row>
                <Row gap="md">
                    {proof ? (
                        <ProtectedImage
                            url={buildThumbnailUrl(proof.imageUrl)}
                            label={t('proof.photo')}
                            style={styles.photo}
                        />
                    ) : (
                        <IconCircle icon={icon} tone={tone} size={44} />
                    )}
                    <ValueBlock
                        flex
                        label={t(`card.amounts.${queue}`)}
                        value={formatMoney(amount)}
                        valueVariant="title"
                    />
                    <Text variant="caption" color="muted">
                        {formatRelativeTime(proof?.createdAt ?? order.waitingSince)}
                    </Text>
                </Row>
                {proof && proof.amount !== amount && (
                    <Text variant="caption" weight="semibold" color="warning">
                        {t('card.claimed', { amount: formatMoney(proof.amount) })}
                    </Text>
                )}
            </Stack>
        </Card>
    );
}

const useStyles = createStyles(({ colors }) => ({
    content: { paddingLeft: spacing.xs },
    photo: { width: 44, height: 56, borderRadius: radii.tag, borderWidth: 1, borderColor: colors.border }
}));
