import fc from 'fast-check';
import { z } from 'zod';

/** Raise FUZZ_FACTOR and change FUZZ_SEED for a longer search than the one that CI runs. */
export const FUZZ_FACTOR = Number(process.env.FUZZ_FACTOR ?? 1);
const FUZZ_SEED = Number(process.env.FUZZ_SEED ?? 1);

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const BOUNDARY_NUMBERS = [0, -1, 0.5, 40_000, 2 ** 31 - 1, 2 ** 31, -(2 ** 31) - 1, 1e12, 2 ** 53 - 1, 1e308];
// prettier-ignore
const SPECIAL_TEXTS = [
    '', ' ', '\0', '-', '%', '\\', "'", '"', '(', '!&|:*', '__proto__', 'constructor', 'null', '=1+1', '<b>', '\u0301',
    '\u200b', 'ß'.repeat(64), '𝒜', '\r\n', 'a'.repeat(3000), '2027-02-30', '2999-12-31', '0000-01', UNKNOWN_ID
];

const cursorArbitrary = fc
    .array(fc.constantFrom(...SPECIAL_TEXTS.filter((text) => text.length < 50), ...BOUNDARY_NUMBERS, true), {
        maxLength: 3
    })
    .map((keys) => Buffer.from(JSON.stringify(keys)).toString('base64url'));

/** For a path, a query string or a multipart field. */
export const badTextArbitrary = fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...SPECIAL_TEXTS) },
    { weight: 2, arbitrary: fc.constantFrom(...BOUNDARY_NUMBERS).map(String) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
    { weight: 1, arbitrary: cursorArbitrary }
);

/** Mostly keeps the type of `original`, because such a value can pass validation and reach the service. */
export function createBadValueArbitrary(original: unknown): fc.Arbitrary<unknown> {
    const numberArbitrary = fc.constantFrom(...BOUNDARY_NUMBERS);
    const anyArbitrary = fc.oneof(
        badTextArbitrary,
        numberArbitrary,
        fc.constantFrom(undefined, null, true, '\ud800', [], {}),
        fc.array(badTextArbitrary, { maxLength: 2 }),
        fc.jsonValue({ maxDepth: 2 })
    );
    const preferArbitrary = (arbitrary: fc.Arbitrary<unknown>) => fc.oneof({ weight: 2, arbitrary }, anyArbitrary);
    if (typeof original === 'string') return preferArbitrary(badTextArbitrary);
    if (typeof original === 'number') return preferArbitrary(numberArbitrary);
    if (!Array.isArray(original)) return anyArbitrary;
    return preferArbitrary(fc.constantFrom(0, 2, 1100).map((length) => Array(length).fill(original[0])));
}

/** Truncates, overwrites a part of, or replaces `bytes`. */
export function createDamagedBytesArbitrary(bytes: Buffer) {
    const offsetArbitrary = fc.nat(bytes.length - 1);
    return fc.oneof(
        offsetArbitrary.map((length) => bytes.subarray(0, length)),
        fc
            .tuple(offsetArbitrary, fc.uint8Array({ minLength: 1 }))
            .map(([offset, patch]) =>
                Buffer.concat([bytes.subarray(0, offset), patch, bytes.subarray(offset + patch.length)])
            ),
        fc.uint8Array().map((noise) => Buffer.from(noise))
    );
}

function listNestedFields(value: unknown, path: string[]): { path: string[]; value: unknown }[] {
    const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
    return [{ path, value }, ...children.flatMap(([key, child]) => listNestedFields(child, [...path, key]))];
}

/** Lists each field that `schema` declares, whether or not `input` has it, and the fields nested in it. */
export function listFields(schema: z.ZodType | undefined, input: object = {}) {
    if (!schema) return [];
    const keys = Object.keys(schema instanceof z.ZodObject ? schema.shape : input);
    return keys.flatMap((key) => listNestedFields(input[key], [key]));
}

export function replaceField(input: unknown, [key, ...remainingPath]: string[], value: unknown): unknown {
    if (key === undefined) return value;
    const child = replaceField(input?.[key], remainingPath, value);
    return Array.isArray(input) ? input.with(Number(key), child) : { ...(input as object), [key]: child };
}

/** Seeds by `label`, so that adding a route or a field does not change the samples of the others. */
export function drawSamples<Value>(arbitrary: fc.Arbitrary<Value>, label: string, count: number) {
    return fc.sample(arbitrary, {
        seed: fc.hash(`${FUZZ_SEED} ${label}`),
        numRuns: count * FUZZ_FACTOR,
        unbiased: true
    });
}
