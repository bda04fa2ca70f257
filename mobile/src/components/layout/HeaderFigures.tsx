import { palette, radii, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, ValueBlock } from '../ui';

/** The figures of a brand header. The first is gold, and one without a `value` is still loading. */
export function HeaderFigures({ figures }: { figures: { label: string; value: string | undefined }[] }): ReactNode {
    return (
        <Row wrap style={styles.panel}>
            {figures.map(({ label, value = '—' }, index) => (
                <View key={label} style={styles.figure}>
                    <ValueBlock
                        isOnBrand
                        label={label}
                        value={value}
                        valueVariant="title"
                        valueColor={index === 0 ? 'goldOnBrand' : 'onBrand'}
                    />
                </View>
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({
    panel: {
        paddingHorizontal: 14,
        paddingVertical: spacing.sm,
        borderRadius: radii.field,
        backgroundColor: palette.onBrandOverlay
    },
    figure: { flexGrow: 1, minWidth: '48%' }
});
