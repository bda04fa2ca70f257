import { z } from 'zod';
import { createIssueOptions, createTextSchema } from '../core';
import { phoneNumberSchema, taxCodeSchema } from '../identifiers';
import { findProvince, findWard, getProvinceName, getWardName } from './places';

const WARD_ISSUE = createIssueOptions({
    vi: 'Chọn phường, xã thuộc tỉnh, thành phố này',
    en: 'Choose a ward of this province'
});

export const provinceCodeSchema = z
    .string()
    .refine(
        (code) => findProvince(code) !== undefined,
        createIssueOptions({ vi: 'Chọn tỉnh, thành phố', en: 'Choose a province' })
    );
export const wardCodeSchema = z.string().refine((code) => /^\d{5}$/.test(code), WARD_ISSUE);

/** A street location. Add fields with `safeExtend`, which keeps the check that the ward is in the province. */
export const locationSchema = z
    .object({ province: provinceCodeSchema, ward: wardCodeSchema, street: createTextSchema(200) })
    .refine(({ province, ward }) => findWard(province, ward) !== undefined, { ...WARD_ISSUE, path: ['ward'] });
export type StreetLocation = z.output<typeof locationSchema>;

export const deliveryAddressSchema = locationSchema.safeExtend({
    name: createTextSchema(100),
    phone: phoneNumberSchema
});
export type DeliveryAddress = z.output<typeof deliveryAddressSchema>;

/** The buyer's details on a VAT invoice. */
export const vatDetailsSchema = z.object({
    taxCode: taxCodeSchema,
    company: createTextSchema(200),
    address: createTextSchema(300)
});
export type VatDetails = z.output<typeof vatDetailsSchema>;

export function formatLocation({ province, ward, street }: StreetLocation): string {
    return [street, getWardName(province, ward), getProvinceName(province)].filter(Boolean).join(', ');
}
