import {
    formatNumber,
    listImportColumns,
    type ImportKind,
    type ImportSheet,
    type SheetLayout
} from '@kho-zin/contract';
import { Select, Switch, Table, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { SectionCard } from '../../components';

const SAMPLE_COUNT = 3;
const HEADER_OPTION_LENGTH = 16;

interface SheetLayoutCardProps {
    kind: ImportKind;
    sheet: ImportSheet;
    layout: SheetLayout;
    onChange: (layout: SheetLayout) => void;
}

function ColumnTable({ kind, sheet, layout, onChange }: SheetLayoutCardProps): ReactElement {
    const fieldOptions = listImportColumns(kind).map(({ field, header }) => ({ value: field, label: header }));
    const headerCells = sheet.topRows.find(({ number }) => number === layout.headerRow)?.cells ?? [];
    const dataRows = sheet.topRows.filter(({ number }) => number > layout.headerRow);
    const columnCount = Math.max(headerCells.length, ...dataRows.map(({ cells }) => cells.length));
    const columns = Array.from({ length: columnCount }, (_, index) => ({
        header: headerCells[index] || `Cột ${index + 1}`,
        samples: dataRows
            .map(({ cells }) => cells[index])
            .filter(Boolean)
            .slice(0, SAMPLE_COUNT)
    }));

    /** A field belongs to one column, so choosing it takes it from any other. */
    function assignField(columnIndex: number, field: string | null): void {
        const fields = Array.from({ length: Math.max(layout.fields.length, columnIndex + 1) }, (_, index) =>
            layout.fields[index] === field ? null : (layout.fields[index] ?? null)
        );
        onChange({ ...layout, fields: fields.with(columnIndex, field) });
    }

    return (
        <Table layout="fixed" verticalSpacing={6}>
            <Table.Thead>
                <Table.Tr>
                    <Table.Th w="24%">Cột trong tệp</Table.Th>
                    <Table.Th>Vài giá trị đầu</Table.Th>
                    <Table.Th w={230}>Nhập vào</Table.Th>
                </Table.Tr>
            </Table.Thead>
            <Table.Tbody>
                {columns.map(({ header, samples }, index) => (
                    <Table.Tr key={index}>
                        <Table.Td fw={600}>{header}</Table.Td>
                        <Table.Td>
                            <Text c="dimmed" truncate>
                                {samples.join(' · ')}
                            </Text>
                        </Table.Td>
                        <Table.Td>
                            <Select
                                aria-label={`Nhập cột ${header} vào`}
                                placeholder="Bỏ qua"
                                clearable
                                data={fieldOptions}
                                value={layout.fields[index] ?? null}
                                onChange={(field) => assignField(index, field)}
                            />
                        </Table.Td>
                    </Table.Tr>
                ))}
            </Table.Tbody>
        </Table>
    );
}

export function SheetLayoutCard({
    isOptional,
    ...props
}: SheetLayoutCardProps & { isOptional: boolean }): ReactElement {
    const { sheet, layout, onChange } = props;
    const headerOptions = sheet.topRows.map(({ number, cells }) => ({
        value: String(number),
        label: `Tiêu đề ở dòng ${number}: ${cells.filter(Boolean).join(', ').slice(0, HEADER_OPTION_LENGTH)}…`
    }));
    const controls = (
        <>
            {layout.isIncluded && (
                <Select
                    aria-label="Dòng tiêu đề"
                    w={320}
                    allowDeselect={false}
                    data={[{ value: '0', label: 'Không có dòng tiêu đề' }, ...headerOptions]}
                    value={String(layout.headerRow)}
                    onChange={(headerRow) => onChange({ ...layout, headerRow: Number(headerRow) })}
                />
            )}
            {isOptional && (
                <Switch
                    label="Nhập trang này"
                    checked={layout.isIncluded}
                    onChange={(event) => onChange({ ...layout, isIncluded: event.currentTarget.checked })}
                />
            )}
        </>
    );
    return (
        <SectionCard
            title={sheet.name ? `Trang “${sheet.name}”` : 'Các cột của tệp'}
            description={`${formatNumber(sheet.rowCount)} dòng có nội dung`}
            actions={controls}
            isFlush
        >
            {layout.isIncluded && <ColumnTable {...props} />}
        </SectionCard>
    );
}
