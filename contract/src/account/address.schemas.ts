import { z } from 'zod';
import { idSchema } from '../core';
import { deliveryAddressSchema } from '../places';

export const MAX_SAVED_ADDRESSES = 20;

/** `isDefault: true` moves the default to this address. The default is never unset, only moved. */
export const savedAddressInputSchema = deliveryAddressSchema.safeExtend({ isDefault: z.boolean().default(false) });
export type SavedAddressInput = z.output<typeof savedAddressInputSchema>;

export const savedAddressSchema = z.object({
    id: idSchema,
    name: z.string(),
    phone: z.string(),
    province: z.string(),
    ward: z.string(),
    street: z.string(),
    isDefault: z.boolean()
});
export type SavedAddress = z.output<typeof savedAddressSchema>;
