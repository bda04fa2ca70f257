import { formatNumber, vehicleAdminRoutes as routes, type ManagedModelLine } from '@kho-zin/contract';
import { Anchor, Button } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoAdd, IoLayersOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { PagedTable, SearchFilter, SelectFilter, TextCell, type TableColumn } from '../../components';
import { useActiveItem, useApiMutation, useApiQuery, useTableState } from '../../hooks';
import { BODY_STYLE_LABELS, ModelLineModal } from './ModelLineModal';
import { VehicleRowMenu } from './VehicleRowMenu';

const COLUMNS: TableColumn<ManagedModelLine>[] = [
    {
        accessor: 'name',
        title: 'Dòng xe',
        render: ({ name, maker }) => <TextCell title={name} subtitle={maker ?? 'Chưa chọn hãng'} />
    },
    { accessor: 'bodyStyle', title: 'Kiểu xe', render: ({ bodyStyle }) => BODY_STYLE_LABELS[bodyStyle] },
    {
        accessor: 'modelCount',
        title: 'Mã xe',
        render: ({ name, modelCount }) => (
            <Anchor component={Link} to={`/diagrams/models?q=${encodeURIComponent(name)}`}>
                {modelCount} mã xe
            </Anchor>
        )
    },
    { accessor: 'sortOrder', title: 'Thứ tự', textAlign: 'right', render: ({ sortOrder }) => formatNumber(sortOrder) }
];

export default function ModelLinesTab(): ReactElement {
    const table = useTableState(routes.listManagedModelLines);
    const makers = useApiQuery(routes.listMakers, {}).data?.items ?? [];
    const deletion = useApiMutation(routes.deleteModelLine, {
        invalidates: [routes.listManagedModelLines],
        successMessage: 'Đã xóa dòng xe'
    });
    const [editedLine, setEditedLine] = useActiveItem(table.items, 'id');
    const [isAdding, setIsAdding] = useState(false);
    return (
        <>
            <PagedTable
                table={table}
                onRowClick={setEditedLine}
                filters={
                    <>
                        <SearchFilter placeholder="Tìm dòng xe" {...table.getFilterProps('q')} />
                        <SelectFilter
                            label="Hãng xe"
                            options={makers.map(({ name }) => ({ value: name, label: name }))}
                            {...table.getFilterProps('maker')}
                        />
                    </>
                }
                actions={
                    <Button leftSection={<IoAdd size={18} />} onClick={() => setIsAdding(true)}>
                        Thêm dòng xe
                    </Button>
                }
                columns={[
                    ...COLUMNS,
                    {
                        accessor: 'actions',
                        render: (line) => (
                            <VehicleRowMenu
                                name={line.name}
                                onEdit={() => setEditedLine(line)}
                                onDelete={() => deletion.mutateAsync({ params: { id: line.id } })}
                            />
                        )
                    }
                ]}
                empty={{
                    icon: IoLayersOutline,
                    title: 'Chưa có dòng xe',
                    description: 'Thêm ở đây, hoặc nhập bảng giá có cột Dòng xe.'
                }}
            />
            {isAdding && <ModelLineModal makers={makers} onClose={() => setIsAdding(false)} />}
            {editedLine && <ModelLineModal line={editedLine} makers={makers} onClose={() => setEditedLine(null)} />}
        </>
    );
}
