import { palette, radii, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Chip } from './Chip';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const APPEARANCES = {
    done: { icon: 'checkmark', titleColor: 'primary' },
    current: { icon: 'time', titleColor: 'brand' },
    upcoming: { icon: 'ellipse-outline', titleColor: 'muted' },
    failed: { icon: 'close', titleColor: 'danger' }
} as const;

export interface TimelineStep {
    title: string;
    caption?: string;
    state: keyof typeof APPEARANCES;
    /** Replaces the icon of the state. */
    icon?: IconName;
}

function Step({ title, caption, state, icon, isLast }: TimelineStep & { isLast: boolean }): ReactNode {
    const { t } = useTranslation('ui');
    const styles = useStyles();
    return (
        <Row role="listitem" gap="md" align="stretch">
            <Stack align="center">
                <View style={[styles.marker, styles[state]]}>
                    <Icon
                        name={icon ?? APPEARANCES[state].icon}
                        size={17}
                        color={state === 'upcoming' ? 'muted' : 'onBrand'}
                    />
                </View>
                {!isLast && <View style={[styles.connector, state === 'done' ? styles.done : styles.upcoming]} />}
            </Stack>
            <Stack flex style={!isLast && styles.spaced}>
                <Row>
                    <Text flex variant="subheading" color={APPEARANCES[state].titleColor}>
                        {title}
                    </Text>
                    {state === 'current' && <Chip label={t('current')} tone="brand" style={styles.currentChip} />}
                </Row>
                {caption ? (
                    <Text variant="caption" color="muted">
                        {caption}
                    </Text>
                ) : null}
            </Stack>
        </Row>
    );
}

export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactNode {
    return (
        <View role="list">
            {steps.map((step, index) => (
                <Step key={index} {...step} isLast={index === steps.length - 1} />
            ))}
        </View>
    );
}

const useStyles = createStyles(({ colors, tones }) => ({
    marker: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    connector: { flex: 1, width: 3 },
    done: { backgroundColor: palette.green },
    current: { backgroundColor: palette.brand, boxShadow: `0 0 0 4px ${palette.brandHalo}` },
    upcoming: { backgroundColor: colors.border },
    failed: { backgroundColor: tones.red.solid },
    spaced: { minHeight: 48, paddingBottom: spacing.md },
    currentChip: { marginVertical: -spacing.xs }
}));
