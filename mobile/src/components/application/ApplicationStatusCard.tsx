import type { Tone } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { GradientCard, IconCircle, Row, Stack, Text, type IconName } from '../ui';

interface ApplicationStatusCardProps {
    tone: Tone;
    icon: IconName;
    title: string;
    message: string;
}

export function ApplicationStatusCard({ tone, icon, title, message }: ApplicationStatusCardProps): ReactNode {
    return (
        <GradientCard tone={tone}>
            <Row gap="md">
                <IconCircle icon={icon} tone="onBrand" size={48} />
                <Stack flex>
                    <Text role="heading" variant="title" color="onBrand">
                        {title}
                    </Text>
                    <Text variant="small" color="onBrandMuted">
                        {message}
                    </Text>
                </Stack>
            </Row>
        </GradientCard>
    );
}
