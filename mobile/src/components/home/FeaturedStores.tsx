import { spacing, type StoreSummary } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { StoreCard } from '../product';
import { SectionHeader } from '../ui';

const MIN_CARD_WIDTH = 175;

export function FeaturedStores({ stores }: { stores: StoreSummary[] }): ReactNode {
    const { t } = useTranslation('catalog');
    const navigation = useAppNavigation();
    const { width, fontScale } = useWindowDimensions();
    const cardWidth = Math.max(MIN_CARD_WIDTH * fontScale, (width - 2 * spacing.lg - spacing.sm) / 2);
    return (
        <>
            <SectionHeader title={t('home.stores')} onAction={() => navigation.navigate('Stores')} />
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                snapToInterval={cardWidth + spacing.sm}
                decelerationRate="fast"
                style={styles.carousel}
                contentContainerStyle={styles.cards}
            >
                {stores.map((store) => (
                    <StoreCard
                        key={store.id}
                        store={store}
                        onPress={() => navigation.navigate('Store', { storeId: store.id })}
                        style={{ width: cardWidth }}
                    />
                ))}
            </ScrollView>
        </>
    );
}

// The padding keeps the cards' shadows inside the scroll view, which clips.
const styles = StyleSheet.create({
    carousel: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
    cards: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }
});
