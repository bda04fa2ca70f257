import { getNameKey, type BodyStyle } from '@kho-zin/contract';
import { upsertModelCodes } from '../../../server/src/services/vehicles';
import type { SampleContext } from './sample-context';

export type SampleMaker = 'Honda' | 'Yamaha' | 'Suzuki' | 'SYM' | 'Piaggio';

type CodeEntry = [code: string, engineCc: number, yearFrom: number, yearTo?: number];
type LineEntry = [maker: SampleMaker, name: string, bodyStyle: BodyStyle, codes: CodeEntry[]];

/** In display order, each line's codes oldest first. The years are approximate. */
// prettier-ignore
const LINES: LineEntry[] = [
    ['Honda', 'Vision', 'scooter', [['KZL', 110, 2011, 2013], ['K44', 110, 2014, 2020], ['K2C', 110, 2021, 2026]]],
    ['Honda', 'Air Blade', 'sport_scooter', [
        ['KVG', 110, 2007, 2012], ['K27', 125, 2013, 2015], ['K66', 125, 2016, 2019],
        ['K1F', 125, 2020, 2023], ['K2Z', 160, 2022, 2025]
    ]],
    ['Honda', 'Wave Alpha', 'underbone', [['KRS', 100, 2001, 2009], ['KVR', 100, 2005, 2016], ['K89', 110, 2017, 2026]]],
    ['Honda', 'Lead', 'scooter', [['GFM', 110, 2008, 2012], ['K12', 125, 2013, 2021], ['K2T', 125, 2022, 2024]]],
    ['Yamaha', 'Exciter', 'sport_underbone', [
        ['1S9', 135, 2005, 2010], ['55P', 135, 2011, 2014], ['2ND', 150, 2015, 2020], ['B5V', 155, 2021]
    ]],
    ['Yamaha', 'Sirius', 'underbone', [['5C6', 110, 2007], ['1FC', 115, 2014]]],
    ['Honda', 'SH', 'scooter', [['K01', 125, 2012, 2019], ['K0R', 125, 2020, 2026]]],
    ['Honda', 'Winner', 'sport_underbone', [['K56', 150, 2016, 2021], ['K2P', 150, 2022]]],
    ['Honda', 'Future', 'underbone', [['KTM', 125, 2007, 2009], ['KYZ', 125, 2012, 2017], ['K73', 125, 2018, 2026]]],
    ['Honda', 'Wave RSX', 'underbone', [['KWW', 110, 2009, 2013], ['K03', 110, 2014, 2018], ['K90', 110, 2014, 2023]]],
    ['Honda', 'SH Mode', 'scooter', [['K29', 125, 2013, 2019], ['K1N', 125, 2020, 2025]]],
    ['Honda', 'PCX', 'sport_scooter', [['KWN', 125, 2010, 2014], ['K1Z', 160, 2022, 2026]]],
    ['Honda', 'Vario', 'sport_scooter', [['K2S', 160, 2022]]],
    ['Honda', 'Blade', 'underbone', [['K57', 110, 2016, 2025]]],
    ['Honda', 'Dream', 'underbone', [['GN5', 100, 1997, 2012], ['KVV', 110, 2013, 2017]]],
    ['Yamaha', 'Jupiter', 'underbone', [['5VT', 110, 2003, 2012], ['1PB', 115, 2013]]],
    ['Yamaha', 'Grande', 'scooter', [['2BM', 125, 2014]]],
    ['Yamaha', 'Janus', 'scooter', [['BJ7', 125, 2016]]],
    ['Yamaha', 'NVX', 'sport_scooter', [['B63', 155, 2017]]],
    ['Suzuki', 'Raider', 'sport_underbone', [['25G', 150, 2013, 2016], ['12K', 150, 2017]]],
    ['Suzuki', 'Viva', 'underbone', [['09J', 115, 2013, 2019]]],
    ['SYM', 'Attila', 'scooter', [['VT5', 125, 2008, 2016]]],
    ['SYM', 'Elegant', 'underbone', [['SA6', 110, 2010]]],
    ['Piaggio', 'Liberty', 'scooter', [['M73', 125, 2011]]],
    ['Piaggio', 'Vespa Sprint', 'scooter', [['M82', 125, 2014]]]
];

export interface SampleModel {
    maker: SampleMaker;
    modelLine: string;
    bodyStyle: BodyStyle;
    code: string;
    engineCc: number;
    yearFrom: number;
    yearTo: number | null;
}

export const SAMPLE_MODELS: SampleModel[] = LINES.flatMap(([maker, modelLine, bodyStyle, codes]) =>
    codes.map(([code, engineCc, yearFrom, yearTo = null]) => ({
        maker,
        modelLine,
        bodyStyle,
        code,
        engineCc,
        yearFrom,
        yearTo
    }))
);

export async function seedVehicles(context: SampleContext): Promise<void> {
    const lines = await context.db
        .insertInto('modelLines')
        .values(({ selectFrom }) =>
            LINES.map(([maker, name, bodyStyle], index) => ({
                makerId: selectFrom('makers').select('makers.id').where('makers.name', '=', maker),
                name,
                nameKey: getNameKey(name),
                bodyStyle,
                sortOrder: index + 1
            }))
        )
        .returning(['id', 'name'])
        .execute();

    await upsertModelCodes(
        context,
        lines.flatMap((line) =>
            SAMPLE_MODELS.filter((model) => model.modelLine === line.name).map(
                ({ code, engineCc, yearFrom, yearTo }) => ({
                    code,
                    modelLineId: line.id,
                    name: `${line.name} ${engineCc}`,
                    engineCc,
                    yearFrom,
                    yearTo
                })
            )
        )
    );
}
