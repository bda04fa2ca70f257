import { formatDateTime, formatNumber, searchRoutes, type SearchMiss } from '@kho-zin/contract';
import { Button, Group } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoCheckmarkCircleOutline } from 'react-icons/io5';
import { PagedTable, SearchFilter, TextCell } from '../../components';
import { useApiMutation, useTableState } from '../../hooks';
import { TermModal } from './TermModal';

function renderQuery({ query, ignoredWords }: SearchMiss): ReactElement {
    const subtitle = ignoredWords.length > 0 ? `Phải bỏ bớt: ${ignoredWords.join(', ')}` : 'Không có kết quả nào';
    return <TextCell title={query} subtitle={subtitle} to={`/lexicon/preview?${new URLSearchParams({ q: query })}`} />;
}

export default function MissesTab(): ReactElement {
    const table = useTableState(searchRoutes.listSearchMisses);
    const dismiss = useApiMutation(searchRoutes.dismissSearchMiss, { invalidates: [searchRoutes.listSearchMisses] });
    const [newPhrase, setNewPhrase] = useState<string | null>(null);
    const renderActions = ({ id, query, ignoredWords }: SearchMiss) => (
        <Group gap="xs" justify="flex-end" wrap="nowrap">
            <Button size="xs" variant="light" onClick={() => setNewPhrase(ignoredWords.join(' ') || query)}>
                Thêm vào từ điển
            </Button>
            <Button
                size="xs"
                variant="light"
                color="gray"
                disabled={dismiss.isPending}
                onClick={() => dismiss.mutate({ params: { id } })}
            >
                Bỏ qua
            </Button>
        </Group>
    );
    return (
        <>
            <PagedTable
                table={table}
                filters={<SearchFilter placeholder="Tìm trong các câu khách gõ" {...table.getFilterProps('q')} />}
                columns={[
                    { accessor: 'query', title: 'Khách đã tìm', render: renderQuery },
                    {
                        accessor: 'searchCount',
                        title: 'Số lượt',
                        textAlign: 'right',
                        render: (miss) => formatNumber(miss.searchCount)
                    },
                    {
                        accessor: 'lastSearchedAt',
                        title: 'Lần gần nhất',
                        noWrap: true,
                        render: (miss) => formatDateTime(miss.lastSearchedAt)
                    },
                    { accessor: 'actions', render: renderActions }
                ]}
                empty={{
                    icon: IoCheckmarkCircleOutline,
                    title: 'Khách tìm gì cũng ra',
                    description: 'Những câu tìm không ra kết quả sẽ hiện ở đây, nhiều lượt nhất lên trước.'
                }}
            />
            {newPhrase !== null && <TermModal phrase={newPhrase} onClose={() => setNewPhrase(null)} />}
        </>
    );
}
