import { formatPhoneNumber, getProvinceName, getWardName, type ManagedPartner } from '@kho-zin/contract';
import { TextCell, type TableColumn } from '../../components';

export const SHOP_COLUMN: TableColumn<ManagedPartner> = {
    accessor: 'name',
    title: 'Tiệm',
    render: ({ name, province, ward }) => (
        <TextCell title={name} subtitle={`${getWardName(province, ward)}, ${getProvinceName(province)}`} />
    )
};

export const OWNER_COLUMN: TableColumn<ManagedPartner> = {
    accessor: 'ownerName',
    title: 'Chủ tiệm',
    render: ({ ownerName, phone }) => <TextCell title={ownerName} subtitle={formatPhoneNumber(phone)} />
};
