import { formatMoney, formatNumber, type PricedLine } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { ProductLine } from '../product';
import { Row, Text } from '../ui';

interface PricedLineRowProps {
    line: PricedLine & { name: string; imageUrl: string | null; partNo?: string };
    imageSize?: number;
    onPress?: () => void;
    children?: ReactNode;
}

export function PricedLineRow({ line, children, ...rowProps }: PricedLineRowProps): ReactNode {
    return (
        <ProductLine {...rowProps} imageUrl={line.imageUrl} name={line.name} nameVariant="label" caption={line.partNo}>
            <Row wrap gap="none" justify="space-between">
                <Text variant="caption" color="muted">
                    {formatMoney(line.unitPrice)} × {formatNumber(line.qty)}
                </Text>
                <Text variant="subheading">{formatMoney(line.unitPrice * line.qty)}</Text>
            </Row>
            {children}
        </ProductLine>
    );
}
