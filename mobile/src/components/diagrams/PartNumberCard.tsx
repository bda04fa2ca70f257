import { radii, spacing, type PartNumberExplanation } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Card, Icon, Row, Stack, Text } from '../ui';

export function PartNumberCard({
    explanation: { maker, segments }
}: {
    explanation: PartNumberExplanation;
}): ReactNode {
    const { t } = useTranslation('diagrams');
    const styles = useStyles();
    return (
        <Card variant="gold" gap="sm">
            <Row>
                <Icon name="barcode-outline" size={18} color="gold" />
                <Text shrink role="heading" variant="label" color="gold">
                    {t('reference.explanation', { maker })}
                </Text>
            </Row>
            {segments.map(({ kind, text, meaning }) => (
                <Row key={kind} gap="md">
                    <View style={styles.segment}>
                        <Text variant="heading" color="brand" align="center">
                            {text}
                        </Text>
                    </View>
                    <Stack flex>
                        <Text variant="caption" color="secondary">
                            {t(`reference.segments.${kind}`)}
                        </Text>
                        {meaning !== null && <Text variant="subheading">{meaning}</Text>}
                    </Stack>
                </Row>
            ))}
            {segments.some(({ kind }) => kind === 'model') && (
                <Text variant="caption" color="secondary">
                    {t('reference.modelNote')}
                </Text>
            )}
        </Card>
    );
}

const useStyles = createStyles(({ colors }) => ({
    segment: {
        minWidth: 76,
        padding: spacing.sm,
        borderRadius: radii.field,
        borderWidth: 1,
        borderColor: colors.goldBorder,
        backgroundColor: colors.surface
    }
}));
