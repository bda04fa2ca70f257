import { formatDateTime, formatLocation, formatPhoneNumber, type ManagedStore } from '@kho-zin/contract';
import type { ReactElement } from 'react';
import { DetailList } from '../../components';

export function StoreIdentityList({ store }: { store: ManagedStore }): ReactElement {
    return (
        <DetailList
            items={[
                { label: 'Tên cửa hàng', value: store.name },
                { label: 'Mã số thuế', value: store.taxCode },
                { label: 'Địa chỉ', value: formatLocation(store) },
                { label: 'Số điện thoại', value: formatPhoneNumber(store.phone) },
                { label: 'Chủ cửa hàng', value: store.ownerName },
                { label: 'Đăng ký lúc', value: formatDateTime(store.createdAt) }
            ]}
        />
    );
}
