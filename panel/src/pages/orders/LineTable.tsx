import { searchOrderLines, type Batch } from '@kho-zin/contract';
import { Group, Pagination, Table } from '@mantine/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ProductCell, SearchFilter } from '../../components';

const PAGE_SIZE = 10;

interface LineTableProps<Line> {
    lines: Line[];
    /** Right-aligned columns after the part. */
    columns: { title: string; render: (line: Line) => ReactNode }[];
}

/** The lines of one order. They arrive with the order, so they are searched and paged in the browser. */
export function LineTable<Line extends Batch['items'][number]>({ lines, columns }: LineTableProps<Line>): ReactElement {
    const [query, setQuery] = useState<string | null>(null);
    const [requestedPage, setRequestedPage] = useState(1);
    const matches = searchOrderLines(lines, query ?? '');
    const pageCount = Math.max(1, Math.ceil(matches.length / PAGE_SIZE));
    const page = Math.min(requestedPage, pageCount);
    return (
        <>
            <Table>
                <Table.Thead>
                    <Table.Tr>
                        <Table.Th>Phụ tùng</Table.Th>
                        {columns.map(({ title }) => (
                            <Table.Th key={title} ta="right">
                                {title}
                            </Table.Th>
                        ))}
                    </Table.Tr>
                </Table.Thead>
                <Table.Tbody>
                    {matches.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map((line) => (
                        <Table.Tr key={line.sku}>
                            <Table.Td>
                                <ProductCell product={line} />
                            </Table.Td>
                            {columns.map(({ title, render }) => (
                                <Table.Td key={title} ta="right">
                                    {render(line)}
                                </Table.Td>
                            ))}
                        </Table.Tr>
                    ))}
                </Table.Tbody>
            </Table>
            {(lines.length > PAGE_SIZE || query !== null) && (
                <Group justify="space-between" p="sm">
                    <SearchFilter placeholder="Tìm tên hoặc mã phụ tùng" value={query} onChange={setQuery} />
                    <Pagination
                        size="sm"
                        withControls={false}
                        total={pageCount}
                        value={page}
                        onChange={setRequestedPage}
                    />
                </Group>
            )}
        </>
    );
}
