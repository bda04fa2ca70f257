import type { Tone } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button, Card, IconCircle, Row, Stack, Text, type ButtonProps, type IconName } from '../ui';

interface ExportCardProps {
    icon: IconName;
    tone: Tone;
    title: string;
    subtitle: string;
    button: ButtonProps;
    children: ReactNode;
}

export function ExportCard({ icon, tone, title, subtitle, button, children }: ExportCardProps): ReactNode {
    const isOnline = useIsOnline();
    return (
        <Card>
            <Row gap="md">
                <IconCircle icon={icon} tone={tone} size={44} />
                <Stack flex>
                    <Text role="heading" variant="heading">
                        {title}
                    </Text>
                    <Text variant="caption" color="muted">
                        {subtitle}
                    </Text>
                </Stack>
            </Row>
            {children}
            <Button {...button} icon="download-outline" size="medium" isDisabled={!isOnline} />
        </Card>
    );
}
