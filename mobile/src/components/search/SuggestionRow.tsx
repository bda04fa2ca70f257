import { searchRoutes } from '@kho-zin/contract';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { ChipRow, FilterChip } from '../ui';

/** One row, so that the live results stay visible above the keyboard. The last chip keeps its height constant. */
export function SuggestionRow({ query, onSelect }: { query: string; onSelect: (query: string) => void }): ReactNode {
    const { t } = useTranslation('search');
    const { data } = useApiQuery(
        searchRoutes.listSearchSuggestions,
        { query: { q: query } },
        { placeholderData: keepPreviousData }
    );
    return (
        <ChipRow key={query}>
            {data?.items.map(({ type, text }) => (
                <FilterChip
                    key={text}
                    icon={type === 'symptom' ? 'build-outline' : 'search-outline'}
                    label={text}
                    onPress={() => onSelect(text)}
                />
            ))}
            <FilterChip label={t('searchFor', { query })} onPress={() => onSelect(query)} />
        </ChipRow>
    );
}
