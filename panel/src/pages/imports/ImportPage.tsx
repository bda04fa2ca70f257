import { formatNumber, importRoutes, type ImportCounts, type ImportDetail, type ImportStatus } from '@kho-zin/contract';
import { Button, Progress, Stack, Stepper, Text } from '@mantine/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { IoArrowForward, IoCheckmark } from 'react-icons/io5';
import { Link, useParams, useSearchParams } from 'react-router';
import { ErrorAlert, PageHeader, QueryView, SectionCard } from '../../components';
import { useApiMutation, useApiQuery } from '../../hooks';
import { describeImportTarget } from './import-labels';
import { ImportResults } from './ImportResults';
import { ImportStatusBadge } from './ImportStatusBadge';
import { SheetLayoutCard } from './SheetLayoutCard';

const POLL_INTERVAL_MS = 500;
const RUNNING_STATUSES: (ImportStatus | undefined)[] = ['checking', 'applying'];
const STEP_LABELS = ['Tải tệp', 'Chọn cột', 'Xem trước', 'Áp dụng'];
const STEP_INDEXES = { columns: 1, preview: 2, apply: 3, done: 4 };
const invalidates = [importRoutes.getImport, importRoutes.listImports, importRoutes.listImportRows];

interface StepProps {
    detail: ImportDetail;
}

function ImportHeader({
    detail,
    step,
    actions
}: StepProps & { step: keyof typeof STEP_INDEXES; actions?: ReactNode }): ReactElement {
    return (
        <>
            <PageHeader
                breadcrumbs={[{ label: 'Danh mục' }, { label: 'Nhập và xuất', to: '/imports' }]}
                title={detail.fileName}
                description={describeImportTarget(detail)}
                status={<ImportStatusBadge status={detail.status} />}
                actions={actions}
            />
            <SectionCard>
                <Stepper active={STEP_INDEXES[step]} size="sm" iconSize={30} allowNextStepsSelect={false}>
                    {STEP_LABELS.map((label) => (
                        <Stepper.Step key={label} label={label} component="div" />
                    ))}
                </Stepper>
            </SectionCard>
        </>
    );
}

function ColumnStep({ detail }: StepProps): ReactElement {
    const [layouts, setLayouts] = useState(detail.layouts);
    const [, setSearchParams] = useSearchParams();
    // The URL may hold a page of the previous preview.
    const preview = useApiMutation(importRoutes.previewImport, {
        invalidates,
        onSuccess: () => setSearchParams({}, { replace: true })
    });
    const previewButton = (
        <Button
            rightSection={<IoArrowForward />}
            loading={preview.isPending}
            onClick={() => preview.mutate({ params: { id: detail.id }, body: { layouts } })}
        >
            Xem trước
        </Button>
    );
    return (
        <>
            <ImportHeader detail={detail} step="columns" actions={previewButton} />
            <ErrorAlert error={detail.failureText && `${detail.failureText} Chưa có dữ liệu nào thay đổi.`} />
            {detail.sheets.map(
                (sheet, index) =>
                    layouts[index] && (
                        <SheetLayoutCard
                            key={index}
                            kind={detail.kind}
                            sheet={sheet}
                            layout={layouts[index]}
                            isOptional={layouts.length > 1}
                            onChange={(layout) => setLayouts(layouts.with(index, layout))}
                        />
                    )
            )}
        </>
    );
}

function ProgressStep({ detail }: StepProps): ReactElement {
    const isApplying = detail.status === 'applying';
    return (
        <>
            <ImportHeader detail={detail} step={isApplying ? 'apply' : 'preview'} />
            <SectionCard>
                <Stack align="center" gap="sm" py={48}>
                    <Text size="lg" fw={700}>
                        {isApplying ? 'Đang nhập dữ liệu' : 'Đang kiểm tra từng dòng'} · {detail.progressPercent}%
                    </Text>
                    <Progress value={detail.progressPercent} animated size="lg" w="60%" aria-label="Tiến độ" />
                    <Text c="dimmed">
                        Bạn có thể rời trang này.{' '}
                        {isApplying
                            ? 'Các dòng hợp lệ sẽ có hiệu lực cùng lúc khi xong.'
                            : 'Chưa có dữ liệu nào thay đổi.'}
                    </Text>
                </Stack>
            </SectionCard>
        </>
    );
}

function PreviewStep({ detail, counts }: StepProps & { counts: ImportCounts }): ReactElement {
    const apply = useApiMutation(importRoutes.applyImport, { invalidates });
    const changeCount = counts.created + counts.updated;
    const actions = (
        <>
            <Button component={Link} to="?step=columns" variant="outline">
                Chọn lại cột
            </Button>
            <Button
                leftSection={<IoCheckmark />}
                disabled={changeCount === 0}
                loading={apply.isPending}
                onClick={() => apply.mutate({ params: { id: detail.id } })}
            >
                Áp dụng {formatNumber(changeCount)} dòng
            </Button>
        </>
    );
    return (
        <>
            <ImportHeader detail={detail} step="preview" actions={actions} />
            <ImportResults id={detail.id} counts={counts} isApplied={false} />
        </>
    );
}

function AppliedStep({ detail, counts }: StepProps & { counts: ImportCounts }): ReactElement {
    const actions = (
        <>
            <Button component={Link} to="/imports" variant="outline">
                Nhập tệp khác
            </Button>
            <Button component={Link} to={detail.storeId ? `/products?storeId=${detail.storeId}` : '/reference'}>
                {detail.storeId ? 'Xem sản phẩm' : 'Xem bảng tra cứu'}
            </Button>
        </>
    );
    return (
        <>
            <ImportHeader detail={detail} step="done" actions={actions} />
            <ImportResults id={detail.id} counts={counts} isApplied />
        </>
    );
}

export default function ImportPage(): ReactElement {
    const { id = '' } = useParams();
    const [searchParams] = useSearchParams();
    const query = useApiQuery(
        importRoutes.getImport,
        { params: { id } },
        { refetchInterval: ({ state }) => RUNNING_STATUSES.includes(state.data?.status) && POLL_INTERVAL_MS }
    );

    function renderStep(detail: ImportDetail): ReactElement {
        const { status, counts } = detail;
        if (RUNNING_STATUSES.includes(status)) return <ProgressStep detail={detail} />;
        if (status === 'applied' && counts) return <AppliedStep detail={detail} counts={counts} />;
        if (status === 'previewed' && counts && searchParams.get('step') !== 'columns')
            return <PreviewStep detail={detail} counts={counts} />;
        return <ColumnStep key={detail.id} detail={detail} />;
    }

    return <QueryView query={query}>{renderStep}</QueryView>;
}
