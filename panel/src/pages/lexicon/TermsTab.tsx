import { formatDate, searchRoutes, type SearchTerm } from '@kho-zin/contract';
import type { ReactElement } from 'react';
import { IoBookOutline, IoTrashOutline } from 'react-icons/io5';
import { confirmAction, IconButton, PagedTable, SearchFilter, TextCell, ToneBadge } from '../../components';
import { useApiMutation, useTableState } from '../../hooks';
import { TERM_TYPES } from './term-types';

export default function TermsTab(): ReactElement {
    const table = useTableState(searchRoutes.listSearchTerms);
    const remove = useApiMutation(searchRoutes.deleteSearchTerm, {
        invalidates: [searchRoutes.listSearchTerms, searchRoutes.searchProducts],
        successMessage: 'Đã xóa khỏi từ điển'
    });

    function confirmRemoval({ id, phrase }: SearchTerm): void {
        confirmAction({
            title: `Xóa “${phrase}”?`,
            message: 'Tìm kiếm sẽ không còn hiểu cụm từ này.',
            confirmLabel: 'Xóa',
            isDestructive: true,
            onConfirm: () => remove.mutateAsync({ params: { id } })
        });
    }

    return (
        <PagedTable
            table={table}
            filters={<SearchFilter placeholder="Tìm cụm từ" {...table.getFilterProps('q')} />}
            columns={[
                { accessor: 'phrase', title: 'Cụm từ', render: ({ phrase }) => <TextCell title={phrase} /> },
                {
                    accessor: 'type',
                    title: 'Loại',
                    render: ({ type }) => <ToneBadge tone={TERM_TYPES[type].tone}>{TERM_TYPES[type].label}</ToneBadge>
                },
                {
                    accessor: 'targets',
                    title: 'Dẫn đến',
                    render: ({ targets }) => targets.map(({ label }) => label).join(', ')
                },
                {
                    accessor: 'createdAt',
                    title: 'Ngày thêm',
                    noWrap: true,
                    render: ({ createdAt }) => formatDate(createdAt)
                },
                {
                    accessor: 'actions',
                    textAlign: 'right',
                    render: (term) => (
                        <IconButton
                            icon={IoTrashOutline}
                            label={`Xóa ${term.phrase}`}
                            onClick={() => confirmRemoval(term)}
                        />
                    )
                }
            ]}
            empty={{
                icon: IoBookOutline,
                title: 'Chưa thêm từ nào',
                description: 'Xem những câu tìm không ra để biết nên thêm từ gì.'
            }}
        />
    );
}
