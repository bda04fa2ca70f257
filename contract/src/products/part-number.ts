import { z } from 'zod';
import { foldText } from '../text';

export const MAX_SKU_LENGTH = 64;

/** SKUs are stored in upper case, so lookups ignore case. */
export const skuSchema = z.string().trim().normalize('NFC').toUpperCase().min(1).max(MAX_SKU_LENGTH);

// Yamaha: model (3, with a letter), part (5), design (2) and a finish of 00 that shops often omit.
// The lookahead excludes Honda numbers, which begin with four or five digits after an optional letter.
const YAMAHA_DEFAULT_FINISH = /^(?!\d{3}|[A-Z]\d{5}[A-Z])([A-Z0-9]{10})00$/;

/** Returns the comparison key of a part number: upper case, no separators, and no Yamaha default finish. */
export function getPartKey(partNumber: string): string {
    return foldText(partNumber)
        .toUpperCase()
        .replace(/[^A-Z0-9]/g, '')
        .replace(YAMAHA_DEFAULT_FINISH, '$1');
}

const GTIN = /^(\d{8}|\d{12,14})$/;
const GTIN_14_LENGTH = 14;

/** Returns the comparison key of a barcode. UPC-A and EAN-13 forms of one number differ only in leading zeros. */
export function getBarcodeKey(barcode: string): string {
    const compactBarcode = barcode.replace(/\s/g, '').toUpperCase();
    return GTIN.test(compactBarcode) ? compactBarcode.padStart(GTIN_14_LENGTH, '0') : compactBarcode;
}
