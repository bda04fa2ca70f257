import { formatDateTime, getDayPeriod, type DayPeriod } from '@kho-zin/contract';
import { ActionIcon, Text, Tooltip } from '@mantine/core';
import { useInterval } from '@mantine/hooks';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { IoRadioButtonOn, IoRefreshOutline } from 'react-icons/io5';
import { ToneBadge } from '../components/page/ToneBadge';
import { useIsOnline } from '../hooks/useRealtime';
import { useCurrentUser } from '../hooks/useSession';
import type { Queue } from '../navigation/useQueues';
import { showErrorToast } from '../services/toasts';
import { QueueMenu } from './QueueMenu';
import classes from './TopBar.module.css';

const CLOCK_INTERVAL_MS = 5000;
const OFFLINE_DELAY_MS = 4000;

const GREETINGS: Record<DayPeriod, string> = {
    morning: 'Chào buổi sáng',
    afternoon: 'Chào buổi chiều',
    evening: 'Chào buổi tối'
};

function RefreshButton(): ReactElement {
    const queryClient = useQueryClient();
    const refresh = useMutation({
        mutationFn: () => queryClient.invalidateQueries({}, { throwOnError: true }),
        onError: showErrorToast
    });
    return (
        <Tooltip label="Tải lại dữ liệu">
            <ActionIcon
                variant="subtle"
                size={40}
                radius="md"
                aria-label="Tải lại dữ liệu"
                loading={refresh.isPending}
                onClick={() => refresh.mutate()}
            >
                <IoRefreshOutline size={22} />
            </ActionIcon>
        </Tooltip>
    );
}

function ConnectionBadge(): ReactElement {
    const isOnline = useIsOnline();
    // The first connection and a reconnection with a renewed token are too brief to be reported as an outage.
    const [hasTimedOut, setHasTimedOut] = useState(false);
    useEffect(() => {
        if (isOnline) return;
        const timeoutId = setTimeout(() => setHasTimedOut(true), OFFLINE_DELAY_MS);
        return () => {
            clearTimeout(timeoutId);
            setHasTimedOut(false);
        };
    }, [isOnline]);

    if (isOnline)
        return (
            <ToneBadge tone="green" icon={IoRadioButtonOn}>
                Trực tuyến
            </ToneBadge>
        );
    return (
        <ToneBadge tone={hasTimedOut ? 'red' : 'neutral'} icon={IoRadioButtonOn}>
            {hasTimedOut ? 'Mất kết nối' : 'Đang kết nối'}
        </ToneBadge>
    );
}

export function TopBar({ queues }: { queues: Queue[] }): ReactElement {
    const user = useCurrentUser();
    const [now, setNow] = useState(Date.now);
    useInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS, { autoInvoke: true });
    return (
        <header className={classes.topBar}>
            <Text flex={1} truncate>
                {GREETINGS[getDayPeriod(now)]}, <b>{user.displayName}</b>
            </Text>
            <time className={classes.clock}>{formatDateTime(now)}</time>
            <RefreshButton />
            <QueueMenu queues={queues} />
            <div className={classes.connection} aria-live="polite">
                <ConnectionBadge />
            </div>
        </header>
    );
}
