import { formatNumber } from '@kho-zin/contract';
import { Group, SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { IconCircle, SectionCard, TextCell } from '../../components';
import { useQueues } from '../../navigation/useQueues';

export function QueuesCard(): ReactElement {
    const queues = useQueues();
    return (
        <SectionCard title="Cần xử lý">
            <SimpleGrid cols={{ base: 2, lg: 3 }}>
                {queues.map(({ label, icon, count, queueLabel, queuePath }) => (
                    <Group key={label} gap="sm" wrap="nowrap">
                        <IconCircle icon={icon} tone={count ? 'brand' : 'neutral'} />
                        <TextCell
                            title={label}
                            subtitle={count === undefined ? 'Đang tải…' : `${formatNumber(count)} ${queueLabel}`}
                            to={queuePath}
                        />
                    </Group>
                ))}
            </SimpleGrid>
        </SectionCard>
    );
}
