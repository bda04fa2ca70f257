import { chatRoutes, formatDateTime, type ChatReport, type ChatSide } from '@kho-zin/contract';
import { Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoChatbubblesOutline } from 'react-icons/io5';
import { createOptions, PagedTable, SegmentedFilter, TextCell, type TableColumn } from '../../components';
import { useDataChanged, useTableState } from '../../hooks';
import { ChatReportModal } from './ChatReportModal';
import { CHAT_REPORT_STATUS_LABELS, ChatReportStatusBadge } from './ChatReportStatusBadge';

function renderParty({ buyerName, storeName }: ChatReport, side: ChatSide): ReactElement {
    return side === 'buyer' ? (
        <TextCell title={buyerName} subtitle="Người mua" />
    ) : (
        <TextCell title={storeName} subtitle="Đại lý" />
    );
}

const COLUMNS: TableColumn<ChatReport>[] = [
    {
        accessor: 'reportedParty',
        title: 'Bên bị báo cáo',
        render: (report) => renderParty(report, report.reporterSide === 'buyer' ? 'staff' : 'buyer')
    },
    { accessor: 'reason', title: 'Lý do', render: ({ reason }) => <Text lineClamp={2}>{reason}</Text> },
    { accessor: 'reporterSide', title: 'Bên báo cáo', render: (report) => renderParty(report, report.reporterSide) },
    { accessor: 'createdAt', title: 'Thời gian', noWrap: true, render: ({ createdAt }) => formatDateTime(createdAt) },
    { accessor: 'status', title: 'Trạng thái', render: ({ status }) => <ChatReportStatusBadge status={status} /> }
];

export default function ChatReportsTab(): ReactElement {
    const table = useTableState(chatRoutes.listChatReports, { defaults: { status: 'open' } });
    const [openReportId, setOpenReportId] = useState<string>();
    useDataChanged('queues', [chatRoutes.listChatReports]);
    return (
        <>
            <PagedTable
                table={table}
                columns={COLUMNS}
                onRowClick={(report) => setOpenReportId(report.id)}
                filters={
                    <SegmentedFilter
                        label="Trạng thái"
                        allLabel={null}
                        options={createOptions(CHAT_REPORT_STATUS_LABELS)}
                        {...table.getFilterProps('status')}
                    />
                }
                empty={{
                    icon: IoChatbubblesOutline,
                    title: 'Không có báo cáo nào',
                    description: 'Báo cáo của người mua và đại lý về một cuộc trò chuyện sẽ hiện ở đây.'
                }}
            />
            {openReportId && <ChatReportModal id={openReportId} onClose={() => setOpenReportId(undefined)} />}
        </>
    );
}
