import { formatNumber, LOW_STOCK_THRESHOLD, radii } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Row, Text } from '../ui';

const LEVEL_COLORS = { inStock: 'success', lowStock: 'warning', outOfStock: 'danger' } as const;

function getStockLevel(stock: number): keyof typeof LEVEL_COLORS {
    if (stock <= 0) return 'outOfStock';
    return stock <= LOW_STOCK_THRESHOLD ? 'lowStock' : 'inStock';
}

export function StockLabel({ stock }: { stock: number }): ReactNode {
    const { t } = useTranslation('ui');
    const { foregrounds } = useTheme();
    const level = getStockLevel(stock);
    const color = LEVEL_COLORS[level];
    return (
        <Row gap="xs">
            <View style={[styles.dot, { backgroundColor: foregrounds[color] }]} />
            <Text shrink variant="caption" weight="semibold" color={color}>
                {t(`product.${level}`, { quantity: formatNumber(stock) })}
            </Text>
        </Row>
    );
}

const styles = StyleSheet.create({ dot: { width: 6, height: 6, borderRadius: radii.pill } });
