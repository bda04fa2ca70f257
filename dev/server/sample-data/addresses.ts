import { searchWards } from '@kho-zin/contract';
import { requireFound } from '../../../server/src/errors';
import { updateProfile } from '../../../server/src/services/account';
import { createAddress } from '../../../server/src/services/addresses';
import { getUser } from '../../../server/src/services/users';
import type { AccountKey, SampleContext } from './sample-context';

interface SampleAddress {
    account: AccountKey;
    /** The account's display name when absent. */
    name?: string;
    province: string;
    wardName: string;
    street: string;
}

/** An account's first address is its default. */
const SAMPLE_ADDRESSES: SampleAddress[] = [
    { account: 'retail', province: '79', wardName: 'An Đông', street: '45 Đường số 7' },
    { account: 'c04', province: '79', wardName: 'An Đông', street: '12 Đường số 3' },
    { account: 'c04', name: 'Chi nhánh Thủ Đức', province: '79', wardName: 'Thủ Đức', street: '208 Đường số 9' },
    { account: 'c01', province: '92', wardName: 'Ninh Kiều', street: 'Kho A2, 150 Đường số 1' },
    { account: 'c01', name: 'Kho Long Xuyên', province: '91', wardName: 'Long Xuyên', street: '36 Đường số 4' },
    { account: 'partner', province: '79', wardName: 'Bến Thành', street: '18 Đường số 2' },
    { account: 'otherPartner', province: '01', wardName: 'Ba Đình', street: '9 Ngõ 20' }
];

const SAMPLE_COMPANIES: [AccountKey, string, string, string][] = [
    ['c04', '9900000104', 'Hộ kinh doanh Ngã Bảy', '12 Đường số 3, Phường An Đông, TP. Hồ Chí Minh'],
    ['c01', '9900000111', 'Công ty TNHH Phân phối Miền Tây', '150 Đường số 1, Phường Ninh Kiều, TP. Cần Thơ']
];

export async function seedAddresses(context: SampleContext): Promise<void> {
    for (const { account, name, province, wardName, street } of SAMPLE_ADDRESSES) {
        const user = await getUser(context, context.actors[account].userId);
        const phone = requireFound(user.phone, `Phone of ${account}`);
        const ward = requireFound(searchWards(province, wardName)[0], `Ward ${wardName}`).code;
        const address = { name: name ?? user.displayName, phone, province, ward, street, isDefault: false };
        await createAddress(context, user.id, address, null);
    }
    for (const [account, taxCode, company, address] of SAMPLE_COMPANIES) {
        await updateProfile(context, context.actors[account].userId, { vat: { taxCode, company, address } });
    }
}
