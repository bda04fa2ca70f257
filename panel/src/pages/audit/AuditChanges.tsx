import type { AuditEntry } from '@kho-zin/contract';
import { Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { describeChange } from './describe-change';

export function AuditChanges({ entry }: { entry: AuditEntry }): ReactElement {
    return (
        <Stack gap={2}>
            {entry.changes.map((change) => {
                const { label, from, to } = describeChange(entry, change);
                return (
                    <Text key={change.field} size="xs" lineClamp={4}>
                        <Text span inherit c="dimmed">
                            {label}: {change.from !== null && `${from} → `}
                        </Text>
                        <b>{to}</b>
                    </Text>
                );
            })}
            {entry.reason && (
                <Text size="xs" c="dimmed">
                    Lý do: {entry.reason}
                </Text>
            )}
        </Stack>
    );
}
