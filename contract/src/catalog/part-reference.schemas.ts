import { z } from 'zod';
import { createIssueOptions, createTextSchema } from '../core';
import { getPartKey } from '../products';
import { catalogErrors } from './catalog.errors';
import { listingPartNoSchema } from './listing.schemas';

/** `substituteNo` replaces `partNo`; the link is one-way. */
export const substituteLinkSchema = z
    .object({ partNo: listingPartNoSchema, substituteNo: listingPartNoSchema })
    .refine(({ partNo, substituteNo }) => getPartKey(partNo) !== getPartKey(substituteNo), {
        path: ['substituteNo'],
        ...createIssueOptions(catalogErrors.substitute_is_same_part)
    });
export type SubstituteLink = z.output<typeof substituteLinkSchema>;

export const partPrefixInputSchema = z.object({
    prefix: createTextSchema(12, 2)
        .toUpperCase()
        .refine(
            (prefix) => /^[A-Z0-9]*$/.test(prefix),
            createIssueOptions({ vi: 'Chỉ gồm chữ không dấu và số', en: 'Use only letters and digits' })
        ),
    maker: createTextSchema(60),
    name: createTextSchema(200)
});
export type PartPrefixInput = z.output<typeof partPrefixInputSchema>;
