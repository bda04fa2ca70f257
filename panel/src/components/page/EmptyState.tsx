import type { Tone } from '@kho-zin/contract';
import { Box, Stack, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IconCircle } from './IconCircle';

export interface EmptyStateProps {
    icon: IconType;
    tone?: Tone;
    title: string;
    description?: string;
    /** The button for the next step. */
    action?: ReactNode;
}

export function EmptyState({ icon, tone, title, description, action }: EmptyStateProps): ReactElement {
    return (
        <Stack align="center" gap={4} px="lg" py={56} ta="center">
            <IconCircle icon={icon} tone={tone} size={72} />
            <Text size="lg" fw={700} mt="sm">
                {title}
            </Text>
            {description && (
                <Text c="dimmed" maw={440}>
                    {description}
                </Text>
            )}
            {action && <Box mt="sm">{action}</Box>}
        </Stack>
    );
}
