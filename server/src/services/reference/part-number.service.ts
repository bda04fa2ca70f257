import { formatModelYears, getNameKey, type PartNumberExplanation, type PartNumberSegment } from '@kho-zin/contract';
import type { Context } from '../../context';
import { findModelCode } from '../vehicles';
import { findModelMaker, findPrefixName } from './reference.repository';

/** Each group is named after its segment kind. Trailing segments are optional, so a number is explained as it is typed. */
const NUMBER_FORMATS = [
    // Standard hardware, such as the bolt 96001-06022-00, has a size in place of a model.
    { maker: 'Honda', pattern: /^(?<component>9[2-9]\d{3})(?<size>\d{5})(?<finish>[A-Z0-9]{2})?$/ },
    {
        maker: 'Honda',
        pattern:
            /^H?(?<component>\d{4}[A-Z0-9])(?:(?<model>[A-Z0-9]{3})(?:(?<revision>[A-Z0-9]{3})(?<color>[A-Z][A-Z0-9])?)?)?$/
    },
    // The lookahead excludes a bike with its year, such as "Lead 2019".
    {
        maker: 'Yamaha',
        pattern:
            /^(?<model>(?!\d{3}|[A-Z]{4}(?:19|20)\d\d$)[A-Z0-9]{3})(?<component>[A-Z0-9]\d{3}[A-Z0-9])(?:(?<revision>[A-Z0-9]{2})(?<finish>[A-Z0-9]{2})?)?$/
    }
];

async function findSegmentMeaning({ db }: Context, kind: string, text: string): Promise<string | null> {
    if (kind === 'component') return findPrefixName(db, text);
    const model = kind === 'model' ? await findModelCode(db, text) : undefined;
    return model ? `${model.name} ${formatModelYears(model)}` : null;
}

/** Returns null for text that follows no known format, such as a shop's own code. */
export async function explainPartNumber(context: Context, partNumber: string): Promise<PartNumberExplanation | null> {
    const compactNumber = getNameKey(partNumber).toUpperCase();
    const format = NUMBER_FORMATS.find(({ pattern }) => pattern.test(compactNumber));
    if (!format) return null;

    const segments: PartNumberSegment[] = [];
    for (const [kind, text] of Object.entries(format.pattern.exec(compactNumber)?.groups ?? {})) {
        if (text)
            segments.push({
                kind: kind as PartNumberSegment['kind'],
                text,
                meaning: await findSegmentMeaning(context, kind, text)
            });
    }
    // SYM numbers have Honda's format, so a known model decides the maker.
    const modelCode = segments.find(({ kind }) => kind === 'model')?.text;
    return { maker: (modelCode && (await findModelMaker(context.db, modelCode))) || format.maker, segments };
}
