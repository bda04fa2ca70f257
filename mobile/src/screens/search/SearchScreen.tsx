import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { HeaderActions } from '../../components/layout/HeaderActions';
import { SearchResults } from '../../components/search/SearchResults';
import { SearchStart } from '../../components/search/SearchStart';
import { SuggestionRow } from '../../components/search/SuggestionRow';
import { IconButton, Screen, ScreenHeader, SearchField } from '../../components/ui';
import { useSearchFilters } from '../../hooks/search/useSearchFilters';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';
import { addRecentSearch } from '../../stores/recentSearchStore';

const TYPING_DELAY_MS = 200;

function SearchContent({ route, navigation }: ScreenProps<'Search'>): ReactNode {
    const { t } = useTranslation('search');
    const { q = '', storeId, modelLine } = route.params ?? {};
    const inputRef = useRef<TextInput>(null);
    const filters = useSearchFilters({ storeId, modelLine });
    const [{ text, isTyping }, setInput] = useState({ text: q, isTyping: false });
    const debouncedText = useDebouncedValue(text, isTyping ? TYPING_DELAY_MS : 0);
    const query = (isTyping && text ? debouncedText : text).trim();

    function replaceQuery(nextText: string): void {
        setInput({ text: nextText, isTyping: false });
    }

    function submitQuery(nextText: string): void {
        replaceQuery(nextText);
        addRecentSearch(nextText.trim());
        Keyboard.dismiss();
    }

    const searchField = (
        <SearchField
            ref={inputRef}
            value={text}
            placeholder={t(filters.criteria.storeId ? 'storePlaceholder' : 'placeholder')}
            autoFocus={!q && !modelLine}
            onChangeText={(nextText) => setInput({ text: nextText, isTyping: true })}
            onSubmitEditing={() => submitQuery(text)}
            right={
                !text && (
                    <IconButton
                        icon="barcode-outline"
                        color="brand"
                        label={t('scan')}
                        onPress={() => navigation.navigate('Scanner')}
                    />
                )
            }
        />
    );
    return (
        <Screen
            isScrollable={false}
            header={
                <ScreenHeader middle={searchField} right={(text !== '' || filters.hasFilters) && <HeaderActions />}>
                    {isTyping && query !== '' && <SuggestionRow query={query} onSelect={submitQuery} />}
                </ScreenHeader>
            }
        >
            {query || filters.hasFilters ? (
                <SearchResults
                    query={query}
                    filters={filters}
                    onChangeQuery={replaceQuery}
                    onEditQuery={() => inputRef.current?.focus()}
                />
            ) : (
                <SearchStart onSelect={submitQuery} />
            )}
        </Screen>
    );
}

/** Navigating here again with other params starts a new search. */
export function SearchScreen(props: ScreenProps<'Search'>): ReactNode {
    return <SearchContent key={JSON.stringify(props.route.params)} {...props} />;
}
