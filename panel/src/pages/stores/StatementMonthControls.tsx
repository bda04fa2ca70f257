import {
    formatMoney,
    formatMonth,
    formatNumber,
    getVietnamMonth,
    shiftMonth,
    type SalesTotals
} from '@kho-zin/contract';
import { Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';
import { IconButton, ToneBadge } from '../../components';

interface StatementMonthControlsProps {
    month: string;
    /** The query result of the month's statement. */
    statement: { data: { totals: SalesTotals } | undefined; isPlaceholderData: boolean };
    onChange: (month: string) => void;
}

/** The total of a points statement, with the buttons that change its month. */
export function StatementMonthControls({ month, statement, onChange }: StatementMonthControlsProps): ReactElement {
    const totals = statement.isPlaceholderData ? undefined : statement.data?.totals;
    return (
        <Group gap="xs">
            {totals && (
                <ToneBadge tone="gold">
                    Kho Zin trả {formatMoney(totals.points)} · {formatNumber(totals.orderCount)} đơn
                </ToneBadge>
            )}
            <IconButton icon={IoChevronBack} label="Tháng trước" onClick={() => onChange(shiftMonth(month, -1))} />
            <Text fw={600}>Tháng {formatMonth(month)}</Text>
            <IconButton
                icon={IoChevronForward}
                label="Tháng sau"
                disabled={month >= getVietnamMonth(Date.now())}
                onClick={() => onChange(shiftMonth(month, 1))}
            />
        </Group>
    );
}
