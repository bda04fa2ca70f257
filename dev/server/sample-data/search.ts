import type { SearchTermInput } from '@kho-zin/contract';
import { subHours } from 'date-fns/subHours';
import { createSearchTerm, recordSearchMiss } from '../../../server/src/services/search';
import type { SampleContext } from './sample-context';

const TERMS: SearchTermInput[] = [
    { phrase: 'con chuột đề', type: 'part', targets: ['starterRelay'] },
    { phrase: 'tai thỏ', type: 'part', targets: ['mirror'] },
    { phrase: 'xe bị ngáp', type: 'symptom', targets: ['airFilter', 'sparkPlug', 'fuelFilter'] },
    { phrase: 'xe ninja', type: 'model', targets: ['lead'] }
];

const MISSES: [query: string, searchCount: number, ignoredWords: string[]][] = [
    ['mu rùa vision', 14, ['mu rùa']],
    ['camera hành trình', 9, []],
    ['ghế ngồi em bé', 7, []],
    ['lọc gió k&n', 4, ['k&n']],
    ['tựa lưng', 3, []],
    ['bố thắng vinfast', 2, ['vinfast']]
];

export async function seedSearch(context: SampleContext): Promise<void> {
    for (const term of TERMS) await createSearchTerm(context, context.actors.admin, term);
    for (const [query, searchCount, ignoredWords] of MISSES) {
        context.clock.set(subHours(context.clock.now(), 5));
        for (let index = 0; index < searchCount; index++) await recordSearchMiss(context, query, ignoredWords);
    }
}
