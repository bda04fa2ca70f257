import { palette, radii, spacing, type DiagramRow } from '@kho-zin/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PartChecklist } from '../../hooks/useDiagramSelection';
import { createStyles } from '../../hooks/useTheme';
import { Text, Touchable } from '../ui';
import { PartRow, type PartRowHandlers } from './PartRow';

interface CalloutRowsProps extends PartRowHandlers {
    no: number;
    rows: DiagramRow[];
    isSelected: boolean;
    checklist: PartChecklist | null;
}

/** One callout number with its part, or with all its variants. */
export const CalloutRows = memo(function CalloutRows({
    no,
    rows,
    isSelected,
    ...rowProps
}: CalloutRowsProps): ReactNode {
    const { t } = useTranslation('diagrams');
    const styles = useStyles();
    return (
        <View testID={`callout-rows-${no}`} style={[styles.container, isSelected && styles.selected]}>
            {isSelected && <View style={styles.edge} />}
            <Touchable
                aria-label={t('viewer.locate', { no })}
                aria-selected={isSelected}
                onPress={() => rowProps.onSelect(no)}
                style={styles.numberTarget}
            >
                <View style={[styles.number, isSelected && styles.selectedNumber]}>
                    <Text variant="label" weight="bold" color={isSelected ? 'onBrand' : 'primary'}>
                        {no}
                    </Text>
                </View>
            </Touchable>
            <View style={styles.rows}>
                {rows.map((row, index) => (
                    <PartRow key={index} row={row} {...rowProps} />
                ))}
            </View>
        </View>
    );
});

const useStyles = createStyles(({ colors }) => ({
    container: {
        flexDirection: 'row',
        borderBottomWidth: 1,
        borderBottomColor: colors.border,
        backgroundColor: colors.surface
    },
    selected: { backgroundColor: colors.brandWash },
    edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4, backgroundColor: colors.brandText },
    numberTarget: { minWidth: 52, paddingTop: 19, paddingLeft: spacing.lg, paddingRight: spacing.sm },
    number: {
        minWidth: 28,
        minHeight: 28,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 2,
        borderRadius: radii.pill,
        borderWidth: 1.2,
        borderColor: colors.text
    },
    selectedNumber: { borderColor: palette.brand, backgroundColor: palette.brand },
    rows: { flex: 1, gap: spacing.md, paddingVertical: 11, paddingRight: spacing.md }
}));
