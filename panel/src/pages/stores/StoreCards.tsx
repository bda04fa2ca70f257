import { formatMoney, type ManagedStore } from '@kho-zin/contract';
import { Button, Code, CopyButton, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { DetailList, ProtectedImage, SectionCard } from '../../components';
import { EditStoreModal } from './StoreFormModals';
import { StoreIdentityList } from './StoreIdentityList';

export function IdentityCard({ store }: { store: ManagedStore }): ReactElement {
    const [isEditing, editor] = useDisclosure();
    const editButton = (
        <Button size="xs" variant="light" onClick={editor.open}>
            Sửa
        </Button>
    );
    return (
        <SectionCard title="Thông tin đăng ký" actions={editButton}>
            <Stack>
                <StoreIdentityList store={store} />
                {store.licenseUrl && <ProtectedImage url={store.licenseUrl} alt="Giấy phép kinh doanh" />}
            </Stack>
            {isEditing && <EditStoreModal store={store} onClose={editor.close} />}
        </SectionCard>
    );
}

export function SellingTermsCard({ store }: { store: ManagedStore }): ReactElement {
    const { bankAccount, freeShippingFrom } = store;
    const pendingChangeLink = store.latestBankChange?.status === 'pending' && (
        <Button
            component={Link}
            to={`/stores/bank-changes?storeId=${store.id}`}
            size="xs"
            variant="light"
            color="amber"
        >
            Tài khoản mới chờ duyệt
        </Button>
    );
    return (
        <SectionCard title="Gian hàng" actions={pendingChangeLink}>
            <DetailList
                items={[
                    {
                        label: 'Nhận tiền',
                        value: bankAccount ? `${bankAccount.bankName} · ${bankAccount.accountNumber}` : 'Chỉ nhận COD'
                    },
                    bankAccount !== null && { label: 'Chủ tài khoản', value: bankAccount.accountHolder },
                    { label: 'Phí nội tỉnh', value: formatMoney(store.sameProvinceFee) },
                    { label: 'Phí tỉnh khác', value: formatMoney(store.otherProvinceFee) },
                    { label: 'Miễn phí từ', value: freeShippingFrom && formatMoney(freeShippingFrom) },
                    { label: 'Giờ mở cửa', value: store.openingHours },
                    { label: 'Giới thiệu', value: store.description }
                ]}
            />
        </SectionCard>
    );
}

export function ImportCard({ store: { id, shortCode } }: { store: ManagedStore }): ReactElement {
    const copyButton = (
        <CopyButton value={id}>
            {({ copied, copy }) => (
                <Button size="xs" variant="light" onClick={copy}>
                    {copied ? 'Đã sao chép' : 'Sao chép ID'}
                </Button>
            )}
        </CopyButton>
    );
    return (
        <SectionCard
            title="Nhập hàng bằng lệnh"
            description={`Hậu tố SKU của cửa hàng: ${shortCode}`}
            actions={copyButton}
        >
            <Code block>{`npm run -s cli -- import-catalog FILE \\\n  --store ${id}`}</Code>
        </SectionCard>
    );
}
