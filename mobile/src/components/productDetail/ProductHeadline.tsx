import { formatMoney, spacing, type Product, type Tier } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../hooks/useTheme';
import { PriceText, StockLabel, TierChip } from '../product';
import { CopyButton, Row, Stack, Text } from '../ui';

export function ProductHeadline({ product, tier }: { product: Product; tier: Tier }): ReactNode {
    const { t } = useTranslation('catalog');
    const styles = useStyles();
    const saving = product.retailPrice - product.price;
    return (
        <Stack style={styles.headline}>
            <Text role="heading" variant="title">
                {product.name}
            </Text>
            <Row justify="space-between" gap="lg">
                <Row gap="xs" style={styles.partNo}>
                    <Text variant="small" weight="medium" color="secondary" style={styles.partNo}>
                        {product.partNo}
                    </Text>
                    <CopyButton variant="icon" text={product.partNo} name={t('product.partNo')} />
                </Row>
                {product.isOnSale && <StockLabel stock={product.stock} />}
            </Row>
            <Row justify="space-between">
                <PriceText size="large" price={product.price} retailPrice={product.retailPrice} />
                <TierChip tier={tier} />
            </Row>
            {saving > 0 && (
                <Text variant="caption" weight="medium" color="success">
                    {t('product.saving', { amount: formatMoney(saving) })}
                </Text>
            )}
        </Stack>
    );
}

const useStyles = createStyles(({ colors }) => ({
    headline: {
        paddingHorizontal: spacing.lg,
        paddingVertical: 10,
        borderBottomWidth: 1,
        borderBottomColor: colors.border,
        backgroundColor: colors.surface
    },
    partNo: { flexShrink: 1 }
}));
