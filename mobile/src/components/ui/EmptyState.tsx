import { spacing, type Tone } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Stack } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
    icon: IconName;
    title: string;
    message?: string;
    tone?: Tone;
    action?: ButtonAction;
    secondaryAction?: ButtonAction;
}

export function EmptyState({ icon, title, message, tone, action, secondaryAction }: EmptyStateProps): ReactNode {
    return (
        <Stack align="center" justify="center" gap="lg" style={styles.container}>
            <IconCircle icon={icon} tone={tone} size={80} />
            <Stack gap="xs" style={styles.text}>
                <Text role="heading" variant="title" align="center">
                    {title}
                </Text>
                {message !== undefined && (
                    <Text color="muted" align="center">
                        {message}
                    </Text>
                )}
            </Stack>
            <Stack gap="xs" style={styles.actions}>
                {action && <Button {...action} size="medium" />}
                {secondaryAction && <Button {...secondaryAction} variant="text" size="medium" />}
            </Stack>
        </Stack>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: 48 },
    text: { maxWidth: 300 },
    actions: { minWidth: 168, maxWidth: '100%' }
});
