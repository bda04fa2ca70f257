import { formatNumber, type Order, type OrderLine } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Card, SectionHeader, Text } from '../ui';
import { CollapsedLines } from './CollapsedLines';
import { PricedLineRow } from './PricedLineRow';

function OrderLineRow({ line, onPress }: { line: OrderLine; onPress: () => void }): ReactNode {
    const { t } = useTranslation('orders');
    const billedQty = line.qty - line.closedQty;
    return (
        <PricedLineRow line={{ ...line, qty: billedQty }} onPress={onPress}>
            {line.deliveredQty > 0 && line.deliveredQty < billedQty && (
                <Text variant="caption" color="success">
                    {t('lines.delivered', {
                        delivered: formatNumber(line.deliveredQty),
                        ordered: formatNumber(billedQty)
                    })}
                </Text>
            )}
            {line.closedQty > 0 && (
                <Text variant="caption" color="warning">
                    {t('lines.closed', { quantity: formatNumber(line.closedQty), unit: line.unit })}
                </Text>
            )}
        </PricedLineRow>
    );
}

interface OrderLinesCardProps {
    order: Order;
    /** Replaces the title. */
    header?: ReactNode;
    children?: ReactNode;
}

export function OrderLinesCard({ order, header, children }: OrderLinesCardProps): ReactNode {
    const { t } = useTranslation('orders');
    const navigation = useAppNavigation();
    return (
        <Card>
            {header ?? <SectionHeader title={t('lines.title')} />}
            <CollapsedLines
                title={t('lines.title')}
                lines={order.items}
                renderLine={(line, closeSheet) => (
                    <OrderLineRow
                        line={line}
                        onPress={() => {
                            closeSheet();
                            navigation.navigate('Product', { sku: line.sku });
                        }}
                    />
                )}
            />
            {children}
        </Card>
    );
}
