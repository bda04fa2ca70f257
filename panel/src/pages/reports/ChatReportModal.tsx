import {
    chatRoutes,
    formatDateTime,
    REPORTED_MESSAGE_COUNT,
    type ChatReport,
    type ChatReportResolution
} from '@kho-zin/contract';
import { Anchor, Button, Grid, Modal, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { askForReason, DetailList, QueryView } from '../../components';
import { useApiMutation, useApiQuery } from '../../hooks';
import { CHAT_REPORT_STATUS_LABELS, ChatReportStatusBadge } from './ChatReportStatusBadge';
import { Transcript } from './Transcript';

function ReportFacts({ report }: { report: ChatReport }): ReactElement {
    const buyerLink = (
        <Anchor component={Link} to={`/users/${report.buyerId}`}>
            {report.buyerName}
        </Anchor>
    );
    const storeLink = (
        <Anchor component={Link} to={`/stores/${report.storeId}`}>
            {report.storeName}
        </Anchor>
    );
    const isFromBuyer = report.reporterSide === 'buyer';
    return (
        <DetailList
            items={[
                { label: 'Trạng thái', value: <ChatReportStatusBadge status={report.status} /> },
                { label: 'Bên bị báo cáo', value: isFromBuyer ? storeLink : buyerLink },
                { label: 'Bên báo cáo', value: isFromBuyer ? buyerLink : storeLink },
                { label: 'Thời gian', value: formatDateTime(report.createdAt) },
                { label: 'Lý do', value: report.reason },
                report.resolutionNote !== null && { label: 'Ghi chú xử lý', value: report.resolutionNote }
            ]}
        />
    );
}

function ResolutionButtons({ id, onResolved }: { id: string; onResolved: () => void }): ReactElement {
    const resolveReport = useApiMutation(chatRoutes.resolveChatReport, {
        invalidates: [chatRoutes.listChatReports, chatRoutes.getChatReport, chatRoutes.getOpenReportCounts],
        successMessage: 'Đã xử lý báo cáo',
        onSuccess: onResolved
    });

    function askForNote(status: ChatReportResolution['status']): void {
        askForReason({
            title: `Kết luận: ${CHAT_REPORT_STATUS_LABELS[status].toLowerCase()}`,
            message: 'Người báo cáo được báo kết luận. Ghi chú chỉ hiện với quản trị viên.',
            label: 'Ghi chú xử lý',
            confirmLabel: 'Lưu kết luận',
            onConfirm: (note) => resolveReport.mutateAsync({ params: { id }, body: { status, note } })
        });
    }

    return (
        <Stack gap="xs" mt="auto">
            <Text size="xs" c="dimmed">
                Để tạm khóa tài khoản hoặc đại lý, mở trang của bên bị báo cáo.
            </Text>
            <Button onClick={() => askForNote('upheld')}>{CHAT_REPORT_STATUS_LABELS.upheld}</Button>
            <Button variant="default" onClick={() => askForNote('dismissed')}>
                {CHAT_REPORT_STATUS_LABELS.dismissed}
            </Button>
        </Stack>
    );
}

export function ChatReportModal({ id, onClose }: { id: string; onClose: () => void }): ReactElement {
    const reportQuery = useApiQuery(chatRoutes.getChatReport, { params: { id } });
    return (
        <Modal opened onClose={onClose} title="Cuộc trò chuyện bị báo cáo" size={920}>
            <QueryView query={reportQuery}>
                {(report) => (
                    <Grid>
                        <Grid.Col span={7}>
                            <Transcript messages={report.messages} storeName={report.storeName} />
                            <Text size="xs" c="dimmed" mt="xs">
                                Chỉ hiện tối đa {REPORTED_MESSAGE_COUNT} tin nhắn cuối trước lúc báo cáo.
                            </Text>
                        </Grid.Col>
                        <Grid.Col span={5}>
                            <Stack h="100%">
                                <ReportFacts report={report} />
                                {report.status === 'open' && <ResolutionButtons id={id} onResolved={onClose} />}
                            </Stack>
                        </Grid.Col>
                    </Grid>
                )}
            </QueryView>
        </Modal>
    );
}
