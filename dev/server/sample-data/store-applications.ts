import { subHours } from 'date-fns/subHours';
import { createId } from '../../../server/src/db';
import { requireFound } from '../../../server/src/errors';
import { changeStoreStatus, getManagedStore, submitStoreApplication } from '../../../server/src/services/stores';
import { insertBankChange } from '../../../server/src/services/stores/bank-changes.repository';
import type { SampleContext } from './sample-context';
import { drawSampleLicense } from './store-pictures';
import { findWardCode, SAMPLE_TAX_CODE } from './stores';
import { createSampleActor } from './users';

const APPLICATIONS = [
    {
        name: 'Phụ tùng Cố Đô',
        province: '46',
        wardName: 'Phú Xuân',
        ageHours: 70,
        declineReason: 'Ảnh giấy phép thiếu trang có chữ ký.'
    },
    { name: 'Phụ tùng Phố Biển', province: '56', wardName: 'Nha Trang', ageHours: 26 },
    { name: 'Đại lý Kinh Bắc', province: '24', wardName: 'Kinh Bắc', ageHours: 3 }
];

/** Inserted directly, because the service accepts only real banks and a sample account must be unpayable. */
async function seedPendingBankChange(context: SampleContext): Promise<void> {
    const { id, owner } = requireFound(context.stores[1], 'The second sample store');
    const { bankAccount } = await getManagedStore(context, id);
    await insertBankChange(context.db, {
        id: createId(),
        storeId: id,
        requesterId: owner.userId,
        status: 'pending',
        account: JSON.stringify({ ...bankAccount, accountNumber: '0000000088' }),
        previousAccount: JSON.stringify(bankAccount),
        createdAt: context.clock.now()
    });
}

export async function seedStoreApplications(context: SampleContext): Promise<void> {
    for (const [index, { name, province, wardName, ageHours, declineReason }] of APPLICATIONS.entries()) {
        context.clock.set(subHours(new Date(), ageHours));
        const identity = {
            name,
            province,
            ward: findWardCode(province, wardName),
            street: `${index + 11} Đường Mẫu`,
            phone: `090000002${index + 6}`,
            taxCode: SAMPLE_TAX_CODE
        };
        const applicant = await createSampleActor(context, { displayName: `Quản lý ${name}` });
        const licenseBytes = await drawSampleLicense(identity);
        const { id, version } = await submitStoreApplication(context, applicant, { identity, licenseBytes }, null);
        if (declineReason)
            await changeStoreStatus(context, context.actors.admin, id, {
                action: 'decline',
                version,
                reason: declineReason
            });
    }
    await seedPendingBankChange(context);
}
