import { subDays } from 'date-fns/subDays';
import {
    runImportJob,
    startImportApply,
    startImportPreview,
    uploadImport
} from '../../../../server/src/services/imports';
import type { SampleContext } from '../sample-context';

/** The spark plug's price cut puts it in the installation review queue, and the last row is faulty. */
const PRICE_LIST = `Mã hàng,Tên hàng,Giá lẻ,C04,C03,C02,C01,Tồn kho
U20EPR9,,39000,37000,36000,35000,34000,0
NH-1040S,,,,,,,240
PK-0201,Móc treo đồ,,,,,,20`;

export async function seedImportHistory(context: SampleContext): Promise<void> {
    const { admin } = context.actors;
    context.clock.set(subDays(new Date(), 2));
    const file = { name: 'Bảng giá cập nhật.csv', bytes: Buffer.from(PRICE_LIST) };
    const { id, layouts } = await uploadImport(
        context,
        admin,
        { kind: 'listings', storeId: context.stores[1]?.id },
        file
    );
    await startImportPreview(context, admin, id, layouts);
    await runImportJob(context, id);
    await startImportApply(context, admin, id);
    await runImportJob(context, id);
}
