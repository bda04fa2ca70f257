import { formatNumber } from '@kho-zin/contract';
import { ActionIcon, Indicator, Menu, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoCheckmarkDoneOutline, IoChevronForward, IoNotificationsOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { formatBadgeCount } from '../components/page/CountBadge';
import { IconCircle } from '../components/page/IconCircle';
import type { Queue } from '../navigation/useQueues';

export function QueueMenu({ queues }: { queues: Queue[] }): ReactElement {
    const pendingQueues = queues.filter((queue) => queue.count);
    const totalCount = pendingQueues.reduce((sum, { count = 0 }) => sum + count, 0);
    return (
        <Menu width={340} radius="lg">
            <Indicator
                label={formatBadgeCount(totalCount)}
                size={18}
                offset={8}
                fw={700}
                disabled={totalCount === 0}
                styles={{ indicator: { pointerEvents: 'none' } }}
            >
                <Menu.Target>
                    <ActionIcon
                        variant="subtle"
                        size={40}
                        radius="md"
                        display="flex"
                        aria-label={`Việc cần xử lý: ${totalCount}`}
                    >
                        <IoNotificationsOutline size={22} />
                    </ActionIcon>
                </Menu.Target>
            </Indicator>
            <Menu.Dropdown p="xs">
                <Menu.Label>Việc cần xử lý</Menu.Label>
                {pendingQueues.map(({ label, icon, queueLabel, queuePath, count = 0 }) => (
                    <Menu.Item
                        key={queuePath}
                        component={Link}
                        to={queuePath}
                        leftSection={<IconCircle icon={icon} size={36} />}
                        rightSection={<IoChevronForward aria-hidden />}
                    >
                        <Text fw={600}>{label}</Text>
                        <Text size="xs" c="dimmed">
                            {formatNumber(count)} {queueLabel}
                        </Text>
                    </Menu.Item>
                ))}
                {totalCount === 0 && (
                    <Menu.Item leftSection={<IconCircle icon={IoCheckmarkDoneOutline} tone="green" size={36} />}>
                        Không có việc nào đang chờ
                    </Menu.Item>
                )}
            </Menu.Dropdown>
        </Menu>
    );
}
