import { adminRoutes, formatDateTime, formatNumber, type JobStatus } from '@kho-zin/contract';
import { Button, Table, Text, VisuallyHidden } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoPlayOutline } from 'react-icons/io5';
import { PageHeader, QueryView, SectionCard, TextCell, ToneBadge } from '../../components';
import { useApiMutation, useApiQuery } from '../../hooks';
import { describeSchedule } from './describe-schedule';

const REFETCH_INTERVAL_MS = 3000;

function JobOutcome({ lastRun }: Pick<JobStatus, 'lastRun'>): ReactElement {
    if (!lastRun) return <ToneBadge tone="neutral">Chưa chạy</ToneBadge>;
    const { failureCount, lastFailedAt, lastError } = lastRun;
    return (
        <>
            {failureCount > 0 ? (
                <ToneBadge tone="red">Lỗi {formatNumber(failureCount)} lần liên tiếp</ToneBadge>
            ) : (
                <ToneBadge tone="green">Thành công</ToneBadge>
            )}
            {lastFailedAt && (
                <Text size="xs" c="dimmed" mt={4} maw={320}>
                    Lỗi gần nhất {formatDateTime(lastFailedAt)}: {lastError}
                </Text>
            )}
        </>
    );
}

function JobRow({ job: { name, title, cron, lastRun } }: { job: JobStatus }): ReactElement {
    const runJob = useApiMutation(adminRoutes.runJob, { successMessage: 'Tác vụ sẽ chạy trong vài giây' });
    return (
        <Table.Tr>
            <Table.Td>
                <TextCell title={title} subtitle={describeSchedule(cron)} />
            </Table.Td>
            <Table.Td>
                {lastRun ? (
                    <TextCell
                        title={formatDateTime(lastRun.lastStartedAt)}
                        subtitle={`${formatNumber(lastRun.lastProcessedCount ?? 0)} bản ghi · ${formatNumber(lastRun.lastDurationMs)} ms`}
                    />
                ) : (
                    '—'
                )}
            </Table.Td>
            <Table.Td>
                <JobOutcome lastRun={lastRun} />
            </Table.Td>
            <Table.Td ta="right">
                {cron && (
                    <Button
                        size="xs"
                        variant="light"
                        leftSection={<IoPlayOutline />}
                        loading={runJob.isPending}
                        onClick={() => runJob.mutate({ params: { name } })}
                    >
                        Chạy ngay
                    </Button>
                )}
            </Table.Td>
        </Table.Tr>
    );
}

export default function JobsPage(): ReactElement {
    const jobsQuery = useApiQuery(adminRoutes.listJobs, {}, { refetchInterval: REFETCH_INTERVAL_MS });
    return (
        <>
            <PageHeader breadcrumbs={[{ label: 'Hệ thống' }]} title="Tác vụ nền" />
            <QueryView query={jobsQuery}>
                {({ items }) => (
                    <SectionCard isFlush>
                        <Table>
                            <Table.Thead>
                                <Table.Tr>
                                    <Table.Th>Tác vụ</Table.Th>
                                    <Table.Th>Lần chạy gần nhất</Table.Th>
                                    <Table.Th>Kết quả</Table.Th>
                                    <Table.Th>
                                        <VisuallyHidden>Thao tác</VisuallyHidden>
                                    </Table.Th>
                                </Table.Tr>
                            </Table.Thead>
                            <Table.Tbody>
                                {items.map((job) => (
                                    <JobRow key={job.name} job={job} />
                                ))}
                            </Table.Tbody>
                        </Table>
                    </SectionCard>
                )}
            </QueryView>
        </>
    );
}
