import { catalogRoutes, referenceRoutes, substituteLinkSchema, type ReferenceSubstitute } from '@kho-zin/contract';
import { Button, SimpleGrid, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { IoAdd, IoSwapHorizontalOutline, IoTrashOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { confirmAction, FormModal, PagedTable, ProductCell, RowMenu, SearchFilter, TextCell } from '../../components';
import { useApiMutation, useSchemaForm, useTableState } from '../../hooks';
import { getListingPath } from '../catalog/listing-links';

const invalidates = [referenceRoutes.listReferenceSubstitutes];

function SubstituteModal({ onClose }: { onClose: () => void }): ReactElement {
    const add = useApiMutation(catalogRoutes.addSubstitute, {
        invalidates,
        successMessage: 'Đã thêm mã thay thế',
        onSuccess: onClose
    });
    const form = useSchemaForm({
        schema: substituteLinkSchema,
        initialValues: { partNo: '', substituteNo: '' },
        onSubmit: (body) => add.mutateAsync({ body })
    });
    return (
        <FormModal title="Thêm mã thay thế" form={form} onClose={onClose}>
            <Text c="dimmed">Khách tìm mã gốc sẽ được gợi ý mã thay thế. Chiều ngược lại không tự áp dụng.</Text>
            <SimpleGrid cols={2} spacing="sm">
                <TextInput label="Mã gốc" data-autofocus {...form.getInputProps('partNo')} />
                <TextInput label="Mã thay thế" {...form.getInputProps('substituteNo')} />
            </SimpleGrid>
        </FormModal>
    );
}

function renderOffer({ offer }: ReferenceSubstitute): ReactElement {
    return offer ? (
        <ProductCell product={offer} detail={offer.storeName} to={getListingPath(offer.sku)} />
    ) : (
        <Text c="dimmed">Chưa có cửa hàng bán</Text>
    );
}

export default function SubstitutesTab(): ReactElement {
    const table = useTableState(referenceRoutes.listReferenceSubstitutes);
    const [isAdding, addModal] = useDisclosure();
    const remove = useApiMutation(catalogRoutes.removeSubstitute, {
        invalidates,
        successMessage: 'Đã xóa mã thay thế'
    });

    function renderMenu({ partNo, substituteNo }: ReferenceSubstitute): ReactElement {
        const confirmRemoval = () =>
            confirmAction({
                title: 'Xóa mã thay thế?',
                message: `Khách tìm ${partNo} sẽ không được gợi ý ${substituteNo} nữa.`,
                confirmLabel: 'Xóa',
                isDestructive: true,
                onConfirm: () => remove.mutateAsync({ params: { partNo, substituteNo } })
            });
        return (
            <RowMenu
                rowName={`${partNo} → ${substituteNo}`}
                actions={[{ label: 'Xóa', icon: IoTrashOutline, isDestructive: true, onClick: confirmRemoval }]}
            />
        );
    }

    return (
        <>
            <PagedTable
                table={table}
                idAccessor={({ partNo, substituteNo }) => `${partNo} → ${substituteNo}`}
                filters={<SearchFilter placeholder="Tìm mã gốc, mã thay thế" {...table.getFilterProps('q')} />}
                actions={
                    <>
                        <Button component={Link} to="/imports?kind=substitutes" size="xs" variant="light" color="gray">
                            Nhập từ tệp
                        </Button>
                        <Button size="xs" variant="light" leftSection={<IoAdd />} onClick={addModal.open}>
                            Thêm mã thay thế
                        </Button>
                    </>
                }
                columns={[
                    { accessor: 'partNo', title: 'Mã gốc', noWrap: true },
                    {
                        accessor: 'substituteNo',
                        title: 'Mã thay thế',
                        noWrap: true,
                        render: ({ substituteNo }) => <TextCell title={substituteNo} />
                    },
                    { accessor: 'offer', title: 'Sản phẩm gợi ý', render: renderOffer },
                    { accessor: 'actions', render: renderMenu }
                ]}
                empty={{
                    icon: IoSwapHorizontalOutline,
                    title: 'Chưa có mã thay thế',
                    description: 'Thêm mã mới của những phụ tùng mà hãng đã đổi mã.'
                }}
            />
            {isAdding && <SubstituteModal onClose={addModal.close} />}
        </>
    );
}
