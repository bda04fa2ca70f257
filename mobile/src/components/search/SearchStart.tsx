import { searchRoutes, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { clearRecentSearches, removeRecentSearch, useRecentSearchStore } from '../../stores/recentSearchStore';
import { Card, FilterChip, IconButton, IconCircle, MenuCard, MenuRow, Row, SectionHeader, Stack, Text } from '../ui';

// Queries, so they are Vietnamese in every language.
const EXAMPLE_SYMPTOMS = ['xe đề không nổ', 'phanh kêu két két', 'hao xăng', 'lên ga bị rung'];

interface SearchStartProps {
    onSelect: (query: string) => void;
}

function QueryChips({ queries, onSelect }: SearchStartProps & { queries: string[] }): ReactNode {
    return (
        <Row wrap style={styles.chips}>
            {queries.map((query) => (
                <FilterChip key={query} label={query} onPress={() => onSelect(query)} />
            ))}
        </Row>
    );
}

function RecentSearches({ onSelect }: SearchStartProps): ReactNode {
    const { t } = useTranslation('search');
    const queries = useRecentSearchStore((state) => state.queries);
    if (queries.length === 0) return null;
    return (
        <Stack gap="sm">
            <SectionHeader
                title={t('start.recent')}
                actionLabel={t('start.clearRecent')}
                onAction={clearRecentSearches}
            />
            <MenuCard>
                {queries.map((query) => (
                    <MenuRow
                        key={query}
                        icon="time-outline"
                        tone="neutral"
                        title={query}
                        onPress={() => onSelect(query)}
                        right={
                            <IconButton
                                icon="close"
                                color="muted"
                                size={32}
                                label={t('start.removeRecent', { query })}
                                onPress={() => removeRecentSearch(query)}
                            />
                        }
                    />
                ))}
            </MenuCard>
        </Stack>
    );
}

/** What the search screen shows before anything is typed. */
export function SearchStart({ onSelect }: SearchStartProps): ReactNode {
    const { t } = useTranslation('search');
    const navigation = useAppNavigation();
    const suggestions = useApiQuery(searchRoutes.listSearchSuggestions, {}, { persist: true }).data?.items ?? [];
    return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <RecentSearches onSelect={onSelect} />
            <Card variant="gold" gap="sm">
                <Row gap="md">
                    <IconCircle icon="sparkles" tone="gold" />
                    <Stack flex>
                        <Text variant="subheading">{t('start.symptomsTitle')}</Text>
                        <Text variant="caption" color="secondary">
                            {t('start.symptomsMessage')}
                        </Text>
                    </Stack>
                </Row>
                <QueryChips queries={EXAMPLE_SYMPTOMS} onSelect={onSelect} />
            </Card>
            {suggestions.length > 0 && (
                <Stack gap="xs">
                    <SectionHeader title={t('start.popular')} />
                    <QueryChips queries={suggestions.map(({ text }) => text)} onSelect={onSelect} />
                </Stack>
            )}
            <MenuCard>
                <MenuRow
                    icon="barcode-outline"
                    title={t('scan')}
                    subtitle={t('start.scanHint')}
                    onPress={() => navigation.navigate('Scanner')}
                />
                <MenuRow
                    icon="layers-outline"
                    title={t('start.diagrams')}
                    subtitle={t('start.diagramsHint')}
                    onPress={() => navigation.navigate('ModelLines')}
                />
            </MenuCard>
        </ScrollView>
    );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.lg }, chips: { rowGap: 0 } });
