import {
    formatModelYears,
    PRODUCT_SORTS,
    type CalloutSummary,
    type ProductSort,
    type SearchOverview
} from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { ProductLine } from '../product';
import { Button, Card, Icon, OptionSheet, Row, Text } from '../ui';

interface ResultSummaryProps {
    overview: SearchOverview | undefined;
    sort: ProductSort;
    onChangeSort: (sort: ProductSort) => void;
}

export function ResultSummary({ overview, sort, onChangeSort }: ResultSummaryProps): ReactNode {
    const { t } = useTranslation('search');
    const tier = useCurrentUser()?.tier ?? 'RETAIL';
    const [isSorting, setIsSorting] = useState(false);
    return (
        <Row>
            <Text flex variant="small" color="muted" aria-live="polite">
                {overview && (
                    <Text variant="label" color="secondary">
                        {t(overview.hasMore ? 'results.manyCount' : 'results.count', { count: overview.count })}
                    </Text>
                )}
                {overview && ' · '}
                {tier === 'RETAIL' ? t('results.retail') : t('results.tier', { tier })}
            </Text>
            <Button
                variant="text"
                size="small"
                icon="swap-vertical"
                label={t(`sort.${sort}`)}
                aria-label={`${t('sort.title')}: ${t(`sort.${sort}`)}`}
                onPress={() => setIsSorting(true)}
                style={styles.sortButton}
            />
            <OptionSheet
                isOpen={isSorting}
                title={t('sort.title')}
                options={PRODUCT_SORTS.map((value) => ({ value, label: t(`sort.${value}`) }))}
                value={sort}
                onSelect={onChangeSort}
                onClose={() => setIsSorting(false)}
            />
        </Row>
    );
}

export function DiagramLink({ callout }: { callout: CalloutSummary }): ReactNode {
    const { t } = useTranslation('search');
    const navigation = useAppNavigation();
    const { diagramId, calloutNo, group, imageUrl, modelName } = callout;
    return (
        <Card padding="sm" onPress={() => navigation.navigate('Diagram', { diagramId, calloutNo })}>
            <ProductLine
                imageUrl={imageUrl}
                name={t('diagram.title', { group })}
                caption={t('diagram.caption', { model: modelName, years: formatModelYears(callout), calloutNo })}
                right={<Icon name="chevron-forward" size={18} color="muted" />}
            />
        </Card>
    );
}

// The touch target overlaps the surrounding gaps, so that the row is as tall as its text.
const styles = StyleSheet.create({ sortButton: { marginVertical: -12 } });
