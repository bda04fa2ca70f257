import { catalogRoutes, partPrefixInputSchema, referenceRoutes, type PartPrefixInput } from '@kho-zin/contract';
import { Button, SimpleGrid, TextInput } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoAdd, IoCreateOutline, IoPricetagOutline, IoTrashOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { confirmAction, FormModal, PagedTable, RowMenu, SearchFilter, TextCell } from '../../components';
import { useApiMutation, useSchemaForm, useTableState } from '../../hooks';

const NEW_PREFIX: PartPrefixInput = { prefix: '', maker: '', name: '' };
const invalidates = [referenceRoutes.listReferencePrefixes];

function PrefixModal({ entry, onClose }: { entry: PartPrefixInput; onClose: () => void }): ReactElement {
    const save = useApiMutation(catalogRoutes.savePartPrefix, {
        invalidates,
        successMessage: 'Đã lưu đầu mã',
        onSuccess: onClose
    });
    const form = useSchemaForm({
        schema: partPrefixInputSchema,
        initialValues: entry,
        onSubmit: (body) => save.mutateAsync({ body })
    });
    const isNew = entry === NEW_PREFIX;
    return (
        <FormModal title={isNew ? 'Thêm đầu mã' : 'Sửa đầu mã'} form={form} onClose={onClose}>
            <SimpleGrid cols={2} spacing="sm">
                <TextInput
                    label="Đầu mã"
                    placeholder="06455"
                    disabled={!isNew}
                    data-autofocus={isNew || undefined}
                    {...form.getInputProps('prefix')}
                />
                <TextInput label="Hãng" placeholder="Honda" {...form.getInputProps('maker')} />
            </SimpleGrid>
            <TextInput label="Tên phụ tùng" {...form.getInputProps('name')} />
        </FormModal>
    );
}

export default function PrefixesTab(): ReactElement {
    const table = useTableState(referenceRoutes.listReferencePrefixes);
    const [editedEntry, setEditedEntry] = useState<PartPrefixInput>();
    const remove = useApiMutation(catalogRoutes.removePartPrefix, { invalidates, successMessage: 'Đã xóa đầu mã' });

    function renderMenu(entry: PartPrefixInput): ReactElement {
        const confirmRemoval = () =>
            confirmAction({
                title: `Xóa đầu mã ${entry.prefix}?`,
                message: 'Bảng tra cứu sẽ không giải thích đầu mã này nữa. Sản phẩm không bị ảnh hưởng.',
                confirmLabel: 'Xóa',
                isDestructive: true,
                onConfirm: () => remove.mutateAsync({ params: { prefix: entry.prefix } })
            });
        const actions = [
            { label: 'Sửa', icon: IoCreateOutline, onClick: () => setEditedEntry(entry) },
            { label: 'Xóa', icon: IoTrashOutline, isDestructive: true, onClick: confirmRemoval }
        ];
        return <RowMenu rowName={entry.prefix} actions={actions} />;
    }

    return (
        <>
            <PagedTable
                table={table}
                idAccessor="prefix"
                onRowClick={setEditedEntry}
                filters={<SearchFilter placeholder="Tìm đầu mã, tên phụ tùng" {...table.getFilterProps('q')} />}
                actions={
                    <>
                        <Button component={Link} to="/imports?kind=prefixes" size="xs" variant="light" color="gray">
                            Nhập từ tệp
                        </Button>
                        <Button
                            size="xs"
                            variant="light"
                            leftSection={<IoAdd />}
                            onClick={() => setEditedEntry(NEW_PREFIX)}
                        >
                            Thêm đầu mã
                        </Button>
                    </>
                }
                columns={[
                    { accessor: 'prefix', title: 'Đầu mã', render: ({ prefix }) => <TextCell title={prefix} /> },
                    { accessor: 'name', title: 'Tên phụ tùng' },
                    { accessor: 'maker', title: 'Hãng' },
                    { accessor: 'actions', render: renderMenu }
                ]}
                empty={{
                    icon: IoPricetagOutline,
                    title: 'Chưa có đầu mã',
                    description: 'Đầu mã cho khách biết một mã phụ tùng là chi tiết gì.'
                }}
            />
            {editedEntry && <PrefixModal entry={editedEntry} onClose={() => setEditedEntry(undefined)} />}
        </>
    );
}
