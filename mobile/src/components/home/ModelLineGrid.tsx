import { spacing, type ModelLine } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SectionHeader } from '../ui';
import { ModelLineTile } from '../vehicle';

export function ModelLineGrid({ lines }: { lines: ModelLine[] }): ReactNode {
    const { t } = useTranslation('catalog');
    const navigation = useAppNavigation();
    return (
        <>
            <SectionHeader title={t('home.modelLines')} onAction={() => navigation.navigate('ModelLines')} />
            <View style={styles.grid}>
                {lines.map((line) => (
                    <View key={line.name} style={styles.cell}>
                        <ModelLineTile line={line} />
                    </View>
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { width: '33.33%', padding: spacing.xs }
});
