import { formatMoney } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../ui';

const VARIANTS = {
    small: { price: 'subheading', retail: 'caption' },
    medium: { price: 'heading', retail: 'caption' },
    large: { price: 'headline', retail: 'body' }
} as const;

interface PriceTextProps {
    price: number;
    /** Struck through when it is above `price`. */
    retailPrice?: number;
    size?: keyof typeof VARIANTS;
}

export function PriceText({ price, retailPrice = price, size = 'medium' }: PriceTextProps): ReactNode {
    const { t } = useTranslation('ui');
    return (
        <Row wrap align="baseline" style={styles.row}>
            <Text variant={VARIANTS[size].price} weight="extrabold" color="brand">
                {formatMoney(price)}
            </Text>
            {retailPrice > price && (
                <Text
                    variant={VARIANTS[size].retail}
                    color="muted"
                    aria-label={t('product.retailPrice', { price: formatMoney(retailPrice) })}
                    style={styles.retail}
                >
                    {formatMoney(retailPrice)}
                </Text>
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    row: { flexShrink: 1, columnGap: 6, rowGap: 0 },
    retail: { textDecorationLine: 'line-through' }
});
