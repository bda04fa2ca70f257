import { formatModelYears, vehicleAdminRoutes, vehicleRoutes, type ModelCode } from '@kho-zin/contract';
import { Anchor, Button, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoAdd, IoLayersOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { PagedTable, SearchFilter, TextCell, type TableColumn } from '../../components';
import { useActiveItem, useApiMutation, useTableState } from '../../hooks';
import { ModelCodeModal } from './ModelCodeModal';
import { VehicleRowMenu } from './VehicleRowMenu';

const COLUMNS: TableColumn<ModelCode>[] = [
    { accessor: 'code', title: 'Mã xe', render: ({ code }) => <Text fw={700}>{code}</Text> },
    {
        accessor: 'name',
        title: 'Xe',
        render: ({ name, modelLine }) => <TextCell title={name} subtitle={`Dòng ${modelLine}`} />
    },
    { accessor: 'yearFrom', title: 'Đời', noWrap: true, render: formatModelYears },
    { accessor: 'engineCc', title: 'Dung tích', noWrap: true, render: ({ engineCc }) => engineCc && `${engineCc} cc` },
    {
        accessor: 'diagramCount',
        title: 'Đã xuất bản',
        noWrap: true,
        render: ({ code, diagramCount }) => (
            <Anchor component={Link} to={`/diagrams?modelCode=${encodeURIComponent(code)}`}>
                {diagramCount} sơ đồ
            </Anchor>
        )
    }
];

export default function ModelCodesTab(): ReactElement {
    const table = useTableState(vehicleRoutes.listModelCodes);
    const deletion = useApiMutation(vehicleAdminRoutes.deleteModelCode, {
        invalidates: [vehicleRoutes.listModelCodes],
        successMessage: 'Đã xóa mã xe'
    });
    const [editedModel, setEditedModel] = useActiveItem(table.items, 'code');
    const [isAdding, setIsAdding] = useState(false);
    return (
        <>
            <PagedTable
                table={table}
                idAccessor="code"
                onRowClick={setEditedModel}
                filters={<SearchFilter placeholder="Tìm mã xe, tên xe hoặc năm" {...table.getFilterProps('q')} />}
                actions={
                    <Button leftSection={<IoAdd size={18} />} onClick={() => setIsAdding(true)}>
                        Thêm mã xe
                    </Button>
                }
                columns={[
                    ...COLUMNS,
                    {
                        accessor: 'actions',
                        render: (model) => (
                            <VehicleRowMenu
                                name={model.code}
                                onEdit={() => setEditedModel(model)}
                                onDelete={() => deletion.mutateAsync({ params: { code: model.code } })}
                            />
                        )
                    }
                ]}
                empty={{
                    icon: IoLayersOutline,
                    title: 'Chưa có mã xe',
                    description: 'Mỗi mã xe là một đời xe, ví dụ K66 là Air Blade 125 đời 2016–2019.'
                }}
            />
            {isAdding && <ModelCodeModal onClose={() => setIsAdding(false)} />}
            {editedModel && <ModelCodeModal model={editedModel} onClose={() => setEditedModel(null)} />}
        </>
    );
}
