import type { Tone } from '@kho-zin/contract';
import { Group, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IconCircle, SectionCard } from '../../components';

interface SettingsGroupProps {
    icon: IconType;
    tone: Tone;
    title: string;
    description: string;
    children: ReactNode;
}

export function SettingsGroup({ icon, tone, title, description, children }: SettingsGroupProps): ReactElement {
    return (
        <SectionCard>
            <SimpleGrid cols={2} spacing="xl" p={4}>
                <Group align="flex-start" wrap="nowrap">
                    <IconCircle icon={icon} tone={tone} />
                    <div>
                        <Title order={2}>{title}</Title>
                        <Text c="dimmed" maw={400}>
                            {description}
                        </Text>
                    </div>
                </Group>
                <Stack maw={560}>{children}</Stack>
            </SimpleGrid>
        </SectionCard>
    );
}
