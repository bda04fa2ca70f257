import {
    BANK_CHANGE_STATUS_LABELS,
    BANK_CHANGE_STATUS_TONES,
    formatDateTime,
    formatPhoneNumber,
    storeRoutes,
    type BankAccount,
    type ManagedBankChange
} from '@kho-zin/contract';
import { Button, Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoCardOutline } from 'react-icons/io5';
import {
    askForReason,
    confirmAction,
    createOptions,
    PagedTable,
    SegmentedFilter,
    TextCell,
    ToneBadge,
    type TableColumn
} from '../../components';
import { useApiMutation, useTableState } from '../../hooks';
import { STORE_QUERIES as invalidates } from './store-queries';

const ACCOUNT_FIELDS = ['bankName', 'accountNumber', 'accountHolder'] as const;
const REJECTION_REASONS = ['Tên chủ tài khoản không khớp với giấy phép', 'Chủ cửa hàng không xác nhận yêu cầu này'];

/** Emphasizes the fields that differ from `baseline`. */
function AccountCell({
    account,
    baseline
}: {
    account: BankAccount | null;
    baseline: BankAccount | null;
}): ReactElement {
    if (!account) return <Text c="dimmed">Chưa có (chỉ nhận COD)</Text>;
    return (
        <div>
            {ACCOUNT_FIELDS.map((field) => (
                <Text key={field} lh={1.45} {...(account[field] === baseline?.[field] ? { c: 'dimmed' } : { fw: 700 })}>
                    {account[field]}
                </Text>
            ))}
        </div>
    );
}

function BankChangeDecision({
    change: { id, account, storeName, storePhone }
}: {
    change: ManagedBankChange;
}): ReactElement {
    const approve = useApiMutation(storeRoutes.approveBankChange, {
        invalidates,
        successMessage: 'Đã duyệt tài khoản nhận tiền'
    });
    const reject = useApiMutation(storeRoutes.rejectBankChange, { invalidates, successMessage: 'Đã từ chối yêu cầu' });

    function askToApprove(): void {
        confirmAction({
            title: `Duyệt tài khoản của ${storeName}?`,
            message: `Đơn VietQR mới sẽ chuyển vào ${ACCOUNT_FIELDS.map((field) => account[field]).join(' · ')}. Hãy đối chiếu tên chủ tài khoản với giấy phép. Điện thoại cửa hàng: ${formatPhoneNumber(storePhone)}.`,
            confirmLabel: 'Duyệt tài khoản',
            onConfirm: () => approve.mutateAsync({ params: { id } })
        });
    }

    function askToReject(): void {
        askForReason({
            title: `Từ chối tài khoản của ${storeName}?`,
            message: 'Chủ cửa hàng sẽ thấy lý do và có thể gửi yêu cầu khác.',
            confirmLabel: 'Từ chối yêu cầu',
            isDestructive: true,
            suggestions: REJECTION_REASONS,
            onConfirm: (reason) => reject.mutateAsync({ params: { id }, body: { reason } })
        });
    }

    return (
        <Group gap="xs" justify="flex-end" wrap="nowrap">
            <Button size="xs" variant="light" color="gray" onClick={askToReject}>
                Từ chối
            </Button>
            <Button size="xs" variant="light" onClick={askToApprove}>
                Duyệt
            </Button>
        </Group>
    );
}

function BankChangeOutcome({ change: { status, rejectionReason } }: { change: ManagedBankChange }): ReactElement {
    return (
        <Stack gap={4} align="flex-end" maw={220} ml="auto">
            <ToneBadge tone={BANK_CHANGE_STATUS_TONES[status]}>{BANK_CHANGE_STATUS_LABELS[status].vi}</ToneBadge>
            {rejectionReason && (
                <Text size="xs" c="dimmed">
                    {rejectionReason}
                </Text>
            )}
        </Stack>
    );
}

const COLUMNS: TableColumn<ManagedBankChange>[] = [
    {
        accessor: 'storeName',
        title: 'Cửa hàng',
        render: ({ storeId, storeName, requesterName, createdAt }) => (
            <TextCell
                title={storeName}
                subtitle={[requesterName, formatDateTime(createdAt)].filter(Boolean).join(' · ')}
                to={`/stores/${storeId}`}
            />
        )
    },
    {
        accessor: 'previousAccount',
        title: 'Tài khoản cũ',
        render: ({ previousAccount }) => <AccountCell account={previousAccount} baseline={previousAccount} />
    },
    {
        accessor: 'account',
        title: 'Tài khoản mới',
        render: ({ account, previousAccount }) => <AccountCell account={account} baseline={previousAccount} />
    },
    {
        accessor: 'status',
        textAlign: 'right',
        render: (change) =>
            change.status === 'pending' ? <BankChangeDecision change={change} /> : <BankChangeOutcome change={change} />
    }
];

export default function BankChangesTab(): ReactElement {
    const table = useTableState(storeRoutes.listBankChanges, { defaults: { status: 'pending' } });
    return (
        <PagedTable
            table={table}
            columns={COLUMNS}
            filters={
                <SegmentedFilter
                    label="Trạng thái"
                    options={createOptions(BANK_CHANGE_STATUS_LABELS)}
                    {...table.getFilterProps('status')}
                />
            }
            empty={{
                icon: IoCardOutline,
                title: 'Không có yêu cầu nào đang chờ',
                description: 'Khi cửa hàng thêm hoặc đổi tài khoản nhận tiền, yêu cầu sẽ hiện ở đây.'
            }}
        />
    );
}
