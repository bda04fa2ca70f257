import type { Bank } from '@kho-zin/contract';
import { Banks, VietQRStatus } from 'vietnam-qr-pay';

// A renamed bank can be listed twice under one BIN; the entry with the fuller VietQR support is the current one.
const banksByBin = new Map(
    Banks.filter((bank) => bank.vietQRStatus !== VietQRStatus.NOT_SUPPORTED && !bank.deprecated)
        .sort((first, second) => first.vietQRStatus - second.vietQRStatus)
        .map(({ bin, shortName, name }) => [bin, { bin, shortName, name }])
);

export const VIETQR_BANKS: Bank[] = [...banksByBin.values()].sort((first, second) =>
    first.shortName.localeCompare(second.shortName)
);
