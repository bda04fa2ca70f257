import { formatNumber, type SelectableLine } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductLine } from '../product';
import { Card, Checkbox, QuantityStepper, Row, Text } from '../ui';

interface SelectableLineRowProps {
    line: SelectableLine;
    qty: number;
    onChange: (qty: number) => void;
}

export function SelectableLineRow({ line, qty, onChange }: SelectableLineRowProps): ReactNode {
    const { t } = useTranslation('dealer');
    const { name, maxQty } = line;
    return (
        <Card padding="md" gap="xs" testID="selectable-line">
            <ProductLine
                imageUrl={line.imageUrl}
                name={name}
                caption={line.partNo}
                right={
                    <Checkbox
                        label={name}
                        isLabelHidden
                        isChecked={qty > 0}
                        onChange={(isChecked) => onChange(isChecked ? maxQty : 0)}
                    />
                }
            />
            <Row>
                <Text flex variant="small" color="secondary">
                    {t('selection.remaining', {
                        remaining: formatNumber(maxQty),
                        ordered: formatNumber(line.qty),
                        unit: line.unit.toLowerCase()
                    })}
                </Text>
                <QuantityStepper value={qty} min={0} max={maxQty} itemName={name} onChange={onChange} />
            </Row>
        </Card>
    );
}
