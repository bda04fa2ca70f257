import { MIN_TOUCH_TARGET, ORDER_STATUS_LABELS, ORDER_STATUS_TONES, type Order } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText';
import { useLanguage } from '../../hooks/useLanguage';
import { Chip, GradientCard, IconCircle, Row, Stack, Text, Touchable } from '../ui';
import { describeOrderStatus, summarizePayment } from './orderText';
import { ORDER_STATUS_ICONS } from './statusIcons';

interface OrderHeroProps {
    order: Order;
    /** Replaces the sentence for the buyer. */
    message?: string;
}

export function OrderHero({ order, message }: OrderHeroProps): ReactNode {
    const { t } = useTranslation('orders');
    const language = useLanguage();
    const copyText = useCopyText();
    return (
        <GradientCard tone={ORDER_STATUS_TONES[order.status]} testID="order-hero">
            <Row gap="md">
                <IconCircle icon={ORDER_STATUS_ICONS[order.status]} tone="onBrand" size={56} />
                <Stack flex>
                    <Text role="heading" variant="headline" color="onBrand">
                        {ORDER_STATUS_LABELS[order.status][language]}
                    </Text>
                    <Text variant="small" color="onBrand">
                        {message ?? describeOrderStatus(order, t, language)}
                    </Text>
                </Stack>
            </Row>
            <Row wrap justify="space-between">
                <Touchable
                    aria-label={t('detail.copyCode', { code: order.code })}
                    onPress={() => void copyText(order.code)}
                    style={styles.code}
                >
                    <Chip label={order.code} tone="onBrand" />
                </Touchable>
                <Text variant="label" color="onBrand">
                    {summarizePayment(order, t)}
                </Text>
            </Row>
        </GradientCard>
    );
}

// The touch target overlaps the surrounding gaps, so that the row is as tall as the chip.
const styles = StyleSheet.create({
    code: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', marginVertical: -10 }
});
