import {
    IMPORT_OUTCOMES,
    importRoutes,
    type ImportCounts,
    type ImportOutcome,
    type ImportRow,
    type Tone
} from '@kho-zin/contract';
import { Button, SimpleGrid, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';
import {
    IoAddCircleOutline,
    IoAlertCircleOutline,
    IoCheckmarkCircleOutline,
    IoCreateOutline,
    IoDownloadOutline,
    IoRemoveCircleOutline
} from 'react-icons/io5';
import { createOptions, FigureCard, PagedTable, SegmentedFilter, TextCell } from '../../components';
import { useDownload, useTableState } from '../../hooks';
import { OUTCOME_LABELS } from './import-labels';

const OUTCOME_APPEARANCES: Record<ImportOutcome, { icon: IconType; tone: Tone }> = {
    created: { icon: IoAddCircleOutline, tone: 'green' },
    updated: { icon: IoCreateOutline, tone: 'blue' },
    unchanged: { icon: IoRemoveCircleOutline, tone: 'neutral' },
    faulty: { icon: IoAlertCircleOutline, tone: 'red' }
};
const OUTCOMES_BY_PRIORITY: ImportOutcome[] = ['faulty', 'updated', 'created', 'unchanged'];

function RowDetails({ outcome, problems, changes }: ImportRow): ReactElement {
    if (problems.length + changes.length === 0) return <Text c="dimmed">{OUTCOME_LABELS[outcome]}</Text>;
    return (
        <>
            {problems.map(({ column, message }) => (
                <Text key={column} c="red">
                    <b>{column}:</b> {message}
                </Text>
            ))}
            {changes.map(({ column, from, to }) => (
                <Text key={column}>
                    {column}:{' '}
                    <Text span c="dimmed">
                        {from || 'trống'}
                    </Text>{' '}
                    → <b>{to || 'trống'}</b>
                </Text>
            ))}
        </>
    );
}

interface ImportResultsProps {
    id: string;
    counts: ImportCounts;
    /** An applied import keeps only its faulty rows. */
    isApplied: boolean;
}

export function ImportResults({ id, counts, isApplied }: ImportResultsProps): ReactElement {
    const defaultOutcome = isApplied ? 'faulty' : OUTCOMES_BY_PRIORITY.find((outcome) => counts[outcome] > 0);
    const table = useTableState(importRoutes.listImportRows, {
        params: { id },
        defaults: { outcome: defaultOutcome },
        prefix: isApplied ? 'errors-' : ''
    });
    const errorList = useDownload(importRoutes.downloadImportErrors);
    const downloadButton = (
        <Button
            size="xs"
            variant="light"
            leftSection={<IoDownloadOutline />}
            loading={errorList.isDownloading}
            onClick={() => errorList.download({ params: { id } })}
        >
            Tải danh sách lỗi
        </Button>
    );
    return (
        <>
            <SimpleGrid cols={4}>
                {IMPORT_OUTCOMES.map((outcome) => (
                    <FigureCard
                        key={outcome}
                        label={OUTCOME_LABELS[outcome]}
                        value={counts[outcome]}
                        to={isApplied ? undefined : `?outcome=${outcome}`}
                        {...OUTCOME_APPEARANCES[outcome]}
                    />
                ))}
            </SimpleGrid>
            <PagedTable
                table={table}
                idAccessor="position"
                title={isApplied && counts.faulty > 0 ? 'Các dòng lỗi chưa được nhập' : undefined}
                filters={
                    !isApplied && (
                        <SegmentedFilter
                            label="Kết quả"
                            allLabel={null}
                            options={createOptions(OUTCOME_LABELS)}
                            {...table.getFilterProps('outcome')}
                        />
                    )
                }
                actions={counts.faulty > 0 && downloadButton}
                columns={[
                    {
                        accessor: 'row',
                        title: 'Dòng',
                        width: 100,
                        render: ({ row, sheet }) => <TextCell title={row} subtitle={sheet} />
                    },
                    {
                        accessor: 'code',
                        title: 'Mã',
                        width: '32%',
                        render: ({ code, name }) => <TextCell title={code || '–'} subtitle={name} />
                    },
                    { accessor: 'outcome', title: 'Chi tiết', render: (row) => <RowDetails {...row} /> }
                ]}
                empty={{
                    icon: IoCheckmarkCircleOutline,
                    tone: 'green',
                    title: 'Đã nhập xong, không có dòng lỗi',
                    description: 'Khách đã thấy dữ liệu mới trên ứng dụng.'
                }}
            />
        </>
    );
}
