import { makerInputSchema, vehicleAdminRoutes as routes, type Maker } from '@kho-zin/contract';
import { Button, Table, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoAdd } from 'react-icons/io5';
import { FormModal, QueryView, SectionCard, TextCell } from '../../components';
import { useApiMutation, useApiQuery, useSchemaForm } from '../../hooks';
import { VehicleRowMenu } from './VehicleRowMenu';

function MakerModal({
    maker: { id, name = '' },
    onClose
}: {
    maker: Partial<Maker>;
    onClose: () => void;
}): ReactElement {
    const options = { invalidates: [routes.listMakers], successMessage: 'Đã lưu hãng xe', onSuccess: onClose };
    const create = useApiMutation(routes.createMaker, options);
    const rename = useApiMutation(routes.renameMaker, options);
    const form = useSchemaForm({
        schema: makerInputSchema,
        initialValues: { name },
        errorFields: { vehicle_name_taken: 'name' },
        onSubmit: (body) => (id ? rename.mutateAsync({ params: { id }, body }) : create.mutateAsync({ body }))
    });
    return (
        <FormModal title={id ? 'Sửa hãng xe' : 'Thêm hãng xe'} size="md" form={form} onClose={onClose}>
            <TextInput label="Tên hãng" data-autofocus {...form.getInputProps('name')} />
        </FormModal>
    );
}

export default function MakersTab(): ReactElement {
    const query = useApiQuery(routes.listMakers, {});
    const deletion = useApiMutation(routes.deleteMaker, {
        invalidates: [routes.listMakers],
        successMessage: 'Đã xóa hãng xe'
    });
    const [editedMaker, setEditedMaker] = useState<Partial<Maker>>();
    return (
        <QueryView query={query}>
            {({ items }) => (
                <SectionCard
                    title={`${items.length} hãng xe`}
                    isFlush
                    actions={
                        <Button leftSection={<IoAdd size={18} />} onClick={() => setEditedMaker({})}>
                            Thêm hãng xe
                        </Button>
                    }
                >
                    <Table>
                        <Table.Tbody>
                            {items.map((maker) => (
                                <Table.Tr key={maker.id}>
                                    <Table.Td>
                                        <TextCell
                                            title={maker.name}
                                            subtitle={`${maker.lineCount} dòng xe`}
                                            to={`/diagrams/lines?maker=${encodeURIComponent(maker.name)}`}
                                        />
                                    </Table.Td>
                                    <Table.Td w={64}>
                                        <VehicleRowMenu
                                            name={maker.name}
                                            onEdit={() => setEditedMaker(maker)}
                                            onDelete={() => deletion.mutateAsync({ params: { id: maker.id } })}
                                        />
                                    </Table.Td>
                                </Table.Tr>
                            ))}
                        </Table.Tbody>
                    </Table>
                    {editedMaker && <MakerModal maker={editedMaker} onClose={() => setEditedMaker(undefined)} />}
                </SectionCard>
            )}
        </QueryView>
    );
}
