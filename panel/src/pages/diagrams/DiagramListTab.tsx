import { DIAGRAM_SECTION_LABELS, diagramAdminRoutes, formatDate, type DiagramDraftSummary } from '@kho-zin/contract';
import { Button, Group } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoAdd, IoCopyOutline, IoImageOutline, IoLayersOutline, IoTrashOutline } from 'react-icons/io5';
import {
    confirmAction,
    createOptions,
    PagedTable,
    RowMenu,
    SearchFilter,
    SelectFilter,
    TextCell,
    Thumbnail,
    ToneBadge,
    type TableColumn
} from '../../components';
import { useApiMutation, useTableState } from '../../hooks';
import { NewDiagramModal } from './DiagramModals';
import { DIAGRAM_STATUS_LABELS, DiagramStatusBadge } from './DiagramStatusBadge';
import { ModelCodeSelect } from './ModelCodeSelect';
import { useUnpublishAction } from './useUnpublishAction';

const COLUMNS: TableColumn<DiagramDraftSummary>[] = [
    {
        accessor: 'name',
        title: 'Nhóm',
        render: ({ id, image, groupCode, name, section }) => (
            <Group gap="sm" wrap="nowrap">
                <Thumbnail imageUrl={image?.url} size={52} fallbackIcon={IoImageOutline} />
                <TextCell
                    title={`${groupCode} · ${name}`}
                    subtitle={DIAGRAM_SECTION_LABELS[section].vi}
                    to={`/diagrams/${id}`}
                />
            </Group>
        )
    },
    {
        accessor: 'modelCode',
        title: 'Xe',
        render: ({ modelName, modelCode }) => <TextCell title={modelName} subtitle={modelCode} />
    },
    { accessor: 'rowCount', title: 'Phụ tùng', textAlign: 'right', noWrap: true },
    {
        accessor: 'status',
        title: 'Trạng thái',
        render: ({ status, needsReview }) => (
            <Group gap={4}>
                <DiagramStatusBadge status={status} />
                {needsReview && <ToneBadge tone="amber">Cần kiểm tra ảnh</ToneBadge>}
            </Group>
        )
    },
    { accessor: 'updatedAt', title: 'Sửa lần cuối', noWrap: true, render: ({ updatedAt }) => formatDate(updatedAt) }
];

function DiagramRowMenu({ diagram, onCopy }: { diagram: DiagramDraftSummary; onCopy: () => void }): ReactElement {
    const getUnpublishAction = useUnpublishAction();
    const deletion = useApiMutation(diagramAdminRoutes.deleteDiagram, {
        invalidates: [diagramAdminRoutes.listDiagramDrafts],
        successMessage: 'Đã xóa sơ đồ'
    });
    const confirmDeletion = (): void =>
        confirmAction({
            title: `Xóa “${diagram.name}” của ${diagram.modelCode}?`,
            message: 'Hình, các số và danh sách phụ tùng của sơ đồ này sẽ bị xóa hẳn. Sản phẩm không bị ảnh hưởng.',
            confirmLabel: 'Xóa sơ đồ',
            isDestructive: true,
            onConfirm: () => deletion.mutateAsync({ params: { id: diagram.id } })
        });
    return (
        <RowMenu
            rowName={diagram.name}
            actions={[
                { label: 'Sao chép sang mã xe khác', icon: IoCopyOutline, onClick: onCopy },
                getUnpublishAction(diagram),
                { label: 'Xóa', icon: IoTrashOutline, isDestructive: true, onClick: confirmDeletion }
            ]}
        />
    );
}

export default function DiagramListTab(): ReactElement {
    const table = useTableState(diagramAdminRoutes.listDiagramDrafts);
    const [newDiagram, setNewDiagram] = useState<{ source?: DiagramDraftSummary; modelCode?: string }>();
    return (
        <>
            <PagedTable
                table={table}
                getRowLink={({ id }) => `/diagrams/${id}`}
                filters={
                    <>
                        <SearchFilter placeholder="Tìm tên nhóm, tên xe" {...table.getFilterProps('q')} />
                        <ModelCodeSelect
                            aria-label="Lọc theo mã xe"
                            placeholder="Mã xe"
                            w={140}
                            clearable
                            clearSectionMode="clear"
                            {...table.getFilterProps('modelCode')}
                        />
                        <SelectFilter
                            label="Trạng thái"
                            width={160}
                            options={createOptions(DIAGRAM_STATUS_LABELS)}
                            {...table.getFilterProps('status')}
                        />
                    </>
                }
                actions={
                    <Button
                        leftSection={<IoAdd size={18} />}
                        onClick={() => setNewDiagram({ modelCode: table.filters.modelCode })}
                    >
                        Thêm sơ đồ
                    </Button>
                }
                columns={[
                    ...COLUMNS,
                    {
                        accessor: 'actions',
                        render: (diagram) => (
                            <DiagramRowMenu diagram={diagram} onCopy={() => setNewDiagram({ source: diagram })} />
                        )
                    }
                ]}
                empty={{
                    icon: IoLayersOutline,
                    title: 'Chưa có sơ đồ',
                    description: 'Thêm mã xe ở mục Mã xe, rồi tạo sơ đồ đầu tiên cho xe đó.'
                }}
            />
            {newDiagram && <NewDiagramModal {...newDiagram} onClose={() => setNewDiagram(undefined)} />}
        </>
    );
}
