import { getNameKey, MIN_TOUCH_TARGET, radii, spacing, type SearchChip } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Button, Icon, Row, Text, Touchable } from '../ui';

function ReadingChip({ chip, onRemove }: { chip: SearchChip; onRemove: () => void }): ReactNode {
    const { t } = useTranslation('search');
    const styles = useStyles();
    const isTranslated = chip.type === 'part' && getNameKey(chip.text) !== getNameKey(chip.label);
    return (
        <Touchable aria-label={t('reading.remove', { label: chip.label })} onPress={onRemove} style={styles.chipTarget}>
            <Row gap="xs" style={styles.chip}>
                <Text variant="caption" color="muted" style={styles.chipText}>
                    {isTranslated && `${chip.text} → `}
                    <Text variant="caption" weight="bold">
                        {chip.label}
                    </Text>
                </Text>
                <Icon name="close" size={14} color="muted" />
            </Row>
        </Touchable>
    );
}

interface QueryReadingProps {
    chips: SearchChip[];
    onChangeQuery: (query: string) => void;
    onEdit: () => void;
}

/** Shows how the server read the query. Pressing a chip searches without it. */
export function QueryReading({ chips, onChangeQuery, onEdit }: QueryReadingProps): ReactNode {
    const { t } = useTranslation('search');
    const styles = useStyles();
    if (chips.length === 0) return null;
    return (
        <View style={styles.card}>
            <Row>
                <Icon name="sparkles" size={16} color="gold" />
                <Text flex variant="caption" weight="bold" color="gold">
                    {t('reading.title')}
                </Text>
                <Button
                    variant="text"
                    size="small"
                    label={t('reading.edit')}
                    onPress={onEdit}
                    style={styles.editButton}
                />
            </Row>
            <Row wrap style={styles.chips}>
                {chips.map((chip, index) => (
                    <ReadingChip key={index} chip={chip} onRemove={() => onChangeQuery(chip.remainingQuery)} />
                ))}
            </Row>
            {chips.some((chip) => chip.type === 'symptom') && (
                <Text variant="caption" color="secondary" style={styles.advice}>
                    {t('reading.symptom')}
                </Text>
            )}
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    card: {
        paddingTop: 10,
        paddingBottom: 2,
        paddingHorizontal: spacing.md,
        borderRadius: radii.field,
        backgroundColor: colors.goldWash
    },
    editButton: { marginVertical: -13, marginRight: -spacing.sm },
    chips: { rowGap: 0, columnGap: 6 },
    chipTarget: { minHeight: MIN_TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
    chip: {
        paddingLeft: 10,
        paddingRight: 6,
        paddingVertical: spacing.xs,
        borderRadius: radii.leadCard,
        borderWidth: 1,
        borderColor: colors.goldBorder,
        backgroundColor: colors.surface
    },
    chipText: { flexShrink: 1 },
    advice: { marginBottom: spacing.sm }
}));
