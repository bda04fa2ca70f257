import { radii, spacing, type Tone } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
    red: 'alert-circle',
    amber: 'warning',
    green: 'checkmark-circle'
};

interface NoticeProps {
    message: string;
    title?: string;
    tone?: Tone;
    icon?: IconName;
    action?: ButtonAction;
}

export function Notice({ message, title, tone = 'gold', icon, action }: NoticeProps): ReactNode {
    const { tones } = useTheme();
    return (
        <Row
            role={tone === 'red' ? 'alert' : undefined}
            align="flex-start"
            padding="md"
            style={[styles.notice, { backgroundColor: tones[tone].tint }]}
        >
            <Icon name={icon ?? TONE_ICONS[tone] ?? 'information-circle'} size={18} color={tone} />
            <Stack flex>
                {title !== undefined && (
                    <Text variant="label" weight="bold" color={tone}>
                        {title}
                    </Text>
                )}
                <Text variant="small" color={tone}>
                    {message}
                </Text>
                {action && (
                    <Button
                        {...action}
                        variant="text"
                        size="small"
                        tone={tone}
                        trailingIcon="arrow-forward"
                        style={styles.action}
                    />
                )}
            </Stack>
        </Row>
    );
}

const styles = StyleSheet.create({
    notice: { borderRadius: radii.field },
    action: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.md }
});
