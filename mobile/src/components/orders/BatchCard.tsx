import {
    BATCH_STATUS_LABELS,
    BATCH_STATUS_TONES,
    formatMoney,
    getRemainingQty,
    spacing,
    type Batch,
    type Order
} from '@kho-zin/contract';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { ProductImage } from '../product';
import { Button, Card, Chip, CopyButton, Row, Stack, Text, ValueRow } from '../ui';
import { CollapsedLines } from './CollapsedLines';
import { formatPartQuantity } from './orderText';
import { PricedLineRow } from './PricedLineRow';

/** The number of batches is known only once every unit is in one. */
function formatBatchTitle(order: Order, { number }: Batch, t: TFunction<'orders'>): string {
    const lastNumber = Math.max(...order.batches.map((batch) => batch.number));
    const isFullyBatched = order.items.every((line) => getRemainingQty(line) === 0);
    return isFullyBatched && lastNumber > 1
        ? t('batch.titleWithCount', { number, lastNumber })
        : t('batch.title', { number });
}

function BatchTracking({ batch }: { batch: Batch }): ReactNode {
    const { t } = useTranslation('orders');
    const navigation = useAppNavigation();
    const { number, trackingNo, handoverDocumentUrl } = batch;
    const handoverTitle = t('batch.handoverTitle', { number });
    if (!trackingNo && !handoverDocumentUrl) return null;
    return (
        <Row wrap justify="space-between" style={styles.tracking}>
            {trackingNo ? (
                <Stack style={styles.shrink}>
                    <Text variant="caption" color="muted">
                        {t('batch.trackingNo')}
                    </Text>
                    <Row gap="md">
                        <Text variant="label" weight="bold" style={styles.shrink}>
                            {trackingNo}
                        </Text>
                        <CopyButton text={trackingNo} name={t('batch.trackingName', { number })} variant="icon" />
                    </Row>
                </Stack>
            ) : null}
            {handoverDocumentUrl !== null && (
                <Button
                    label={t('batch.handover')}
                    aria-label={handoverTitle}
                    icon="document-text-outline"
                    variant="tonal"
                    size="small"
                    onPress={() =>
                        navigation.navigate('DocumentViewer', {
                            title: handoverTitle,
                            documentUrl: handoverDocumentUrl
                        })
                    }
                />
            )}
        </Row>
    );
}

interface BatchCardProps {
    order: Order;
    batch: Batch;
    /** The viewer's buttons, inside the padding. */
    children?: ReactNode;
    /** The viewer's next step, as a `CardAction`. */
    footer?: ReactNode;
}

export function BatchCard({ order, batch, children, footer }: BatchCardProps): ReactNode {
    const { t } = useTranslation('orders');
    const language = useLanguage();
    const tone = BATCH_STATUS_TONES[batch.status];
    const title = formatBatchTitle(order, batch, t);
    const [firstItem] = batch.items;
    const isSettled = batch.status === 'delivered' && (batch.codAmount === 0 || batch.isCodCollected);
    return (
        <Card edgeTone={tone} padding="none" footer={footer} testID="batch-card">
            <Stack gap="xs" style={styles.content}>
                <Row gap="md">
                    <ProductImage imageUrl={firstItem?.imageUrl ?? null} size={38} />
                    <Stack flex>
                        <Row>
                            <Text flex variant="subheading">
                                {title}
                            </Text>
                            <Chip label={BATCH_STATUS_LABELS[batch.status][language]} tone={tone} />
                        </Row>
                        {firstItem && (
                            <Text variant="caption" color="muted">
                                {formatPartQuantity(firstItem)}
                            </Text>
                        )}
                    </Stack>
                </Row>
                <BatchTracking batch={batch} />
                {batch.carrier && !isSettled ? <ValueRow label={t('batch.carrier')} value={batch.carrier} /> : null}
                {batch.codAmount > 0 && (
                    <ValueRow
                        label={t(batch.isCodCollected ? 'batch.codCollected' : 'batch.codAmount')}
                        value={formatMoney(batch.codAmount)}
                        valueColor={batch.isCodCollected ? 'success' : 'brand'}
                    />
                )}
                {batch.items.length > 1 && (
                    <CollapsedLines
                        title={title}
                        lines={batch.items}
                        previewCount={0}
                        renderLine={(line) => <PricedLineRow line={line} />}
                    />
                )}
                {children}
            </Stack>
        </Card>
    );
}

const styles = StyleSheet.create({
    content: { paddingVertical: 10, paddingLeft: 18, paddingRight: 14 },
    tracking: { rowGap: 0, columnGap: spacing.lg },
    shrink: { flexShrink: 1 }
});
