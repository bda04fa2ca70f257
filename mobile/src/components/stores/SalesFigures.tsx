import { formatMoney, palette, radii, type SalesSummary, type SalesTotals } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, ValueBlock } from '../ui';

function formatSales(totals: SalesTotals | undefined): string {
    return totals ? formatMoney(totals.amount) : '—';
}

/** Today's and this month's sales, for the dealer header. */
export function SalesFigures({ sales }: { sales: SalesSummary | undefined }): ReactNode {
    const { t } = useTranslation('stores');
    return (
        <Row wrap padding="md" style={styles.panel}>
            <View style={styles.figure}>
                <ValueBlock
                    isOnBrand
                    label={t('sales.today')}
                    value={formatSales(sales?.today)}
                    valueVariant="title"
                    valueColor="goldOnBrand"
                />
            </View>
            <View style={styles.figure}>
                <ValueBlock isOnBrand label={t('sales.month')} value={formatSales(sales?.month)} valueVariant="title" />
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    panel: { borderRadius: radii.field, backgroundColor: palette.onBrandOverlay },
    figure: { flexGrow: 1 }
});
