import { MIN_TOUCH_TARGET, radii, spacing, type ProductSummary } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { createStyles } from '../../hooks/useTheme';
import { PriceText, ProductImage, StockLabel } from '../product';
import { Row, Stack, Text, Touchable } from '../ui';

interface PartLineProps {
    title: string;
    partNo: string;
    /** Omitted for a line that sits under another line of the same part. */
    picture?: { imageUrl: string | null; fittedQuantity: number };
    note?: string;
    offer: ProductSummary | null;
    onPress: () => void;
    action: ReactNode;
}

export function PartLine({ title, partNo, picture, note, offer, onPress, action }: PartLineProps): ReactNode {
    const { t } = useTranslation('diagrams');
    const styles = useStyles();
    const hasPriceColumn = !useIsNarrowWindow();
    const price = offer && (
        <View style={hasPriceColumn ? styles.priceColumn : styles.priceRow}>
            <PriceText price={offer.price} size="small" />
            <StockLabel stock={offer.stock} />
        </View>
    );
    return (
        <Row gap="xs">
            <Touchable testID="diagram-part" onPress={onPress} style={styles.part}>
                {picture && (
                    <View>
                        <ProductImage imageUrl={picture.imageUrl} size={MIN_TOUCH_TARGET} />
                        <View style={styles.quantity}>
                            <Text
                                variant="caption"
                                weight="bold"
                                color={picture.fittedQuantity > 1 ? 'brand' : 'muted'}
                                aria-label={t('rows.fitted', { count: picture.fittedQuantity })}
                                style={styles.quantityText}
                            >
                                ×{picture.fittedQuantity}
                            </Text>
                        </View>
                    </View>
                )}
                <Stack flex>
                    <Text variant="subheading" weight="semibold" numberOfLines={2}>
                        {title}
                    </Text>
                    <Text variant="caption" color="muted">
                        {partNo}
                    </Text>
                    {note ? (
                        <Text variant="caption" weight="semibold" color="gold">
                            {note}
                        </Text>
                    ) : null}
                    {!hasPriceColumn && price}
                </Stack>
                {hasPriceColumn && price}
            </Touchable>
            {action}
        </Row>
    );
}

const useStyles = createStyles(({ colors }) => ({
    part: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: MIN_TOUCH_TARGET },
    quantity: {
        position: 'absolute',
        right: -5,
        bottom: -5,
        paddingHorizontal: 3,
        borderRadius: radii.tag,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    quantityText: { lineHeight: 14 },
    priceColumn: { alignItems: 'flex-end' },
    priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm }
}));
