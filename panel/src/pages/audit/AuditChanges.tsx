import type { AuditEntry } from '@kho-zin/contract';
import { Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { describeChanges } from './describe-changes';

export function AuditChanges({ entry }: { entry: AuditEntry }): ReactElement {
    return (
        <Stack gap={2}>
            {describeChanges(entry).map(({ field, label, from, to }) => (
                <Text key={field} size="xs" lineClamp={4}>
                    <Text span inherit c="dimmed">
                        {label}: {from !== null && `${from} → `}
                    </Text>
                    <b>{to}</b>
                </Text>
            ))}
            {entry.reason && (
                <Text size="xs" c="dimmed">
                    Lý do: {entry.reason}
                </Text>
            )}
        </Stack>
    );
}
