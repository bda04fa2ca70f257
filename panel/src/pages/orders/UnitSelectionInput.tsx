import {
    calculateSelectionValue,
    formatMoney,
    formatNumber,
    getSelectedQty,
    listSelectedUnits,
    selectAllUnits,
    type SelectableLine,
    type UnitSelection
} from '@kho-zin/contract';
import { Button, Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { IntegerInput } from '../../components';
import { LineTable } from './LineTable';

interface UnitSelectionInputProps {
    lines: SelectableLine[];
    value: UnitSelection;
    onChange: (selection: UnitSelection) => void;
}

export function UnitSelectionInput({ lines, value, onChange }: UnitSelectionInputProps): ReactElement {
    const selectedCount = listSelectedUnits(lines, value).length;
    const isAllSelected = selectedCount === lines.length;
    const renderQuantity = (line: SelectableLine): ReactElement => (
        <IntegerInput
            aria-label={`Số lượng: ${line.name}`}
            placeholder="0"
            w={96}
            ml="auto"
            max={line.maxQty}
            clampBehavior="strict"
            value={getSelectedQty(line, value) || ''}
            onChange={(qty) => onChange({ ...value, [line.sku]: Number(qty) })}
        />
    );
    return (
        <Stack gap="xs">
            <Group justify="space-between">
                <Text fw={600}>
                    Đã chọn {selectedCount}/{lines.length} mã hàng ·{' '}
                    {formatMoney(calculateSelectionValue(lines, value))}
                </Text>
                <Button
                    size="xs"
                    variant="light"
                    color="gray"
                    onClick={() => onChange(isAllSelected ? {} : selectAllUnits(lines))}
                >
                    {isAllSelected ? 'Bỏ chọn hết' : 'Chọn tất cả'}
                </Button>
            </Group>
            <LineTable
                lines={lines}
                columns={[
                    { title: 'Còn lại', render: (line) => `${formatNumber(line.maxQty)} ${line.unit}` },
                    { title: 'Số lượng', render: renderQuantity }
                ]}
            />
        </Stack>
    );
}
