import {
    formatNumber,
    IMPORT_KIND_LABELS,
    importRoutes,
    importTargetSchema,
    MAX_SPREADSHEET_BYTES,
    MAX_SPREADSHEET_ROWS,
    type ImportKind,
    type ImportTarget
} from '@kho-zin/contract';
import { Button, Grid, List, Stack } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoDocumentOutline, IoDownloadOutline } from 'react-icons/io5';
import { useNavigate, useSearchParams } from 'react-router';
import {
    createOptions,
    ErrorAlert,
    FileDropArea,
    PageHeader,
    SectionCard,
    SegmentedFilter,
    StoreSelect
} from '../../components';
import { useApiMutation, useDownload } from '../../hooks';
import { ImportHistoryTable } from './ImportHistoryTable';

const KIND_NOTES: Record<ImportKind, string[]> = {
    listings: [
        'Hàng mới cần Mã hàng, Tên hàng và Giá lẻ.',
        'Ô trống hoặc thiếu cột thì giữ giá trị cũ. Ghi “xóa” để bỏ giá trị.',
        'Tồn kho là số thực có, kể cả hàng đang giữ cho đơn.'
    ],
    substitutes: ['Mỗi dòng ghi một Mã gốc và một Mã thay thế.', 'Các cặp mã đã có được giữ nguyên.'],
    model_codes: [
        'Mã mới cần Mã xe, Dòng xe, Tên xe và Từ năm.',
        'Dòng xe chưa có sẽ được tạo. Ô trống giữ giá trị cũ.'
    ],
    prefixes: ['Đầu mã mới cần Hãng và Tên phụ tùng.', 'Ô trống giữ giá trị cũ.']
};

function ImportGuide({ kind }: { kind: ImportKind }): ReactElement {
    const template = useDownload(importRoutes.downloadImportTemplate);
    const templateButton = (
        <Button
            size="xs"
            variant="light"
            leftSection={<IoDocumentOutline />}
            loading={template.isDownloading}
            onClick={() => template.download({ query: { kind } })}
        >
            Tải tệp mẫu
        </Button>
    );
    return (
        <SectionCard title="Cách soạn tệp" actions={templateButton} h="100%">
            <List spacing="xs" size="sm">
                {KIND_NOTES[kind].map((note) => (
                    <List.Item key={note}>{note}</List.Item>
                ))}
                <List.Item>
                    Tối đa {formatNumber(MAX_SPREADSHEET_ROWS)} dòng. Có dòng tựa hay dòng tổng cộng cũng được.
                </List.Item>
                <List.Item>Tệp .xls đời cũ: mở bằng Excel rồi chọn Save As › .xlsx.</List.Item>
                <List.Item>Bạn xem trước mọi thay đổi rồi mới áp dụng.</List.Item>
            </List>
        </SectionCard>
    );
}

/** Keeps the kind and the store in the URL, so that other pages can link to an import. */
function useImportTarget(): [ImportTarget, (name: keyof ImportTarget, value: string | null) => void] {
    const [searchParams, setSearchParams] = useSearchParams();
    const values = Object.fromEntries(searchParams);
    const target = importTargetSchema.catch({ kind: 'listings' }).parse({ kind: 'listings', ...values });
    return [target, (name, value) => setSearchParams({ ...values, [name]: value ?? '' }, { replace: true })];
}

export default function ImportsPage(): ReactElement {
    const navigate = useNavigate();
    const [target, setTargetValue] = useImportTarget();
    const [hasTriedAction, setHasTriedAction] = useState(false);
    const upload = useApiMutation(importRoutes.uploadImport, {
        invalidates: [importRoutes.listImports],
        onSuccess: ({ id }) => navigate(`/imports/${id}`)
    });
    const catalogExport = useDownload(importRoutes.exportCatalog);
    const kindName = IMPORT_KIND_LABELS[target.kind].toLowerCase();
    const isStoreMissing = target.kind === 'listings' && !target.storeId;

    function runWithTarget(action: () => void): void {
        setHasTriedAction(true);
        if (!isStoreMissing) action();
    }

    const exportButton = (
        <Button
            variant="outline"
            leftSection={<IoDownloadOutline />}
            loading={catalogExport.isDownloading}
            onClick={() => runWithTarget(() => catalogExport.download({ query: target }))}
        >
            Xuất {kindName}
        </Button>
    );
    return (
        <>
            <PageHeader breadcrumbs={[{ label: 'Danh mục' }]} title="Nhập và xuất" actions={exportButton} />
            <Grid>
                <Grid.Col span={7.4}>
                    <SectionCard title="Nhập từ tệp" h="100%">
                        <Stack gap="sm">
                            <SegmentedFilter
                                label="Loại dữ liệu"
                                allLabel={null}
                                options={createOptions(IMPORT_KIND_LABELS)}
                                value={target.kind}
                                onChange={(kind) => setTargetValue('kind', kind)}
                            />
                            {target.kind === 'listings' && (
                                <StoreSelect
                                    label="Cửa hàng"
                                    placeholder="Chọn cửa hàng"
                                    allowDeselect={false}
                                    value={target.storeId ?? null}
                                    error={hasTriedAction && isStoreMissing && 'Hãy chọn cửa hàng trước'}
                                    onChange={(storeId) => setTargetValue('storeId', storeId)}
                                />
                            )}
                            <FileDropArea
                                title={`Tải tệp ${kindName} lên`}
                                extensions={['.xlsx', '.csv', '.tsv', '.txt']}
                                maxBytes={MAX_SPREADSHEET_BYTES}
                                uploadPercent={upload.isPending ? upload.uploadPercent : undefined}
                                onFile={(file) =>
                                    runWithTarget(() =>
                                        upload.mutateAsync({ file, body: target }).catch(() => undefined)
                                    )
                                }
                            />
                            <ErrorAlert error={upload.error} />
                        </Stack>
                    </SectionCard>
                </Grid.Col>
                <Grid.Col span={4.6}>
                    <ImportGuide kind={target.kind} />
                </Grid.Col>
            </Grid>
            <ImportHistoryTable />
        </>
    );
}
