import { formatPhoneNumber, partnerRoutes, type Consultant } from '@kho-zin/contract';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import {
    IoAdd,
    IoCreateOutline,
    IoEyeOffOutline,
    IoEyeOutline,
    IoRibbonOutline,
    IoTrashOutline
} from 'react-icons/io5';
import {
    confirmAction,
    createOptions,
    PagedTable,
    PageHeader,
    RowMenu,
    SearchFilter,
    SegmentedFilter,
    TextCell,
    ToneBadge,
    type TableColumn
} from '../../components';
import { useActiveItem, useApiMutation, useTableState } from '../../hooks';
import { ConsultantModal } from './ConsultantModal';

const VISIBILITY_LABELS = { true: 'Đang hiện', false: 'Đang ẩn' };

const COLUMNS: TableColumn<Consultant>[] = [
    {
        accessor: 'name',
        title: 'Tư vấn viên',
        render: ({ name, specialty }) => <TextCell title={name} subtitle={specialty} />
    },
    {
        accessor: 'phone',
        title: 'Liên hệ',
        render: ({ phone, workingHours }) => <TextCell title={formatPhoneNumber(phone)} subtitle={workingHours} />
    },
    { accessor: 'sortOrder', title: 'Thứ tự', textAlign: 'right' },
    {
        accessor: 'active',
        title: 'Trạng thái',
        render: ({ active }) => (
            <ToneBadge tone={active ? 'gold' : 'neutral'}>{VISIBILITY_LABELS[`${active}`]}</ToneBadge>
        )
    }
];

function ConsultantMenu({ consultant, onEdit }: { consultant: Consultant; onEdit: () => void }): ReactElement {
    const { id, name, active } = consultant;
    const invalidates = [partnerRoutes.listManagedConsultants];
    const update = useApiMutation(partnerRoutes.updateConsultant, { invalidates });
    const remove = useApiMutation(partnerRoutes.deleteConsultant, { invalidates, successMessage: `Đã xóa ${name}` });

    function askToDelete(): void {
        confirmAction({
            title: `Xóa ${name}?`,
            message: 'Không thể hoàn tác. Nếu chỉ tạm nghỉ, hãy ẩn khỏi bảng vàng.',
            confirmLabel: 'Xóa',
            isDestructive: true,
            onConfirm: () => remove.mutateAsync({ params: { id } })
        });
    }

    return (
        <RowMenu
            rowName={name}
            actions={[
                { label: 'Sửa', icon: IoCreateOutline, onClick: onEdit },
                {
                    label: active ? 'Ẩn khỏi bảng vàng' : 'Hiện trên bảng vàng',
                    icon: active ? IoEyeOffOutline : IoEyeOutline,
                    onClick: () => update.mutate({ params: { id }, body: { ...consultant, active: !active } })
                },
                { label: 'Xóa', icon: IoTrashOutline, isDestructive: true, onClick: askToDelete }
            ]}
        />
    );
}

export default function ConsultantsPage(): ReactElement {
    const table = useTableState(partnerRoutes.listManagedConsultants);
    const [editedConsultant, setEditedConsultant] = useActiveItem(table.items, 'id');
    const [isCreating, creation] = useDisclosure();
    const menuColumn: TableColumn<Consultant> = {
        accessor: 'id',
        render: (consultant) => (
            <ConsultantMenu consultant={consultant} onEdit={() => setEditedConsultant(consultant)} />
        )
    };
    return (
        <>
            <PageHeader
                breadcrumbs={[{ label: 'Danh mục' }]}
                title="Bảng vàng tư vấn"
                description="Khách gọi thẳng cho tư vấn viên từ ứng dụng. Số tổng đài 24/7 nằm trong Cài đặt."
                actions={
                    <Button leftSection={<IoAdd />} onClick={creation.open}>
                        Thêm tư vấn viên
                    </Button>
                }
            />
            <PagedTable
                table={table}
                columns={[...COLUMNS, menuColumn]}
                onRowClick={setEditedConsultant}
                filters={
                    <>
                        <SearchFilter placeholder="Tìm tên, chuyên môn, số điện thoại" {...table.getFilterProps('q')} />
                        <SegmentedFilter
                            label="Trạng thái"
                            options={createOptions(VISIBILITY_LABELS)}
                            {...table.getFilterProps('active')}
                        />
                    </>
                }
                empty={{
                    icon: IoRibbonOutline,
                    title: 'Chưa có tư vấn viên',
                    description: 'Thêm người đầu tiên để khách gọi hỏi về phụ tùng.'
                }}
            />
            {isCreating && <ConsultantModal onClose={creation.close} />}
            {editedConsultant && (
                <ConsultantModal consultant={editedConsultant} onClose={() => setEditedConsultant(null)} />
            )}
        </>
    );
}
