import type { BankAccount } from '@kho-zin/contract';
import { QRPay } from 'vietnam-qr-pay';

/** Returns the VietQR transfer string, with `reference` in field 62-08. */
export function buildVietQr(account: BankAccount, amount: number, reference: string): string {
    return QRPay.initVietQR({
        bankBin: account.bankBin,
        bankNumber: account.accountNumber,
        amount: String(amount),
        purpose: reference
    }).build();
}
