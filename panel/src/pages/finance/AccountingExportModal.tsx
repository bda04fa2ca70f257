import { getVietnamDate, getVietnamMonth, orderRoutes, type AccountingExportQuery } from '@kho-zin/contract';
import { Button, Modal, SimpleGrid, Stack } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { DateRangeFilter, DetailList, StoreSelect } from '../../components';
import { useDownload } from '../../hooks';

const SHEET_DESCRIPTIONS = [
    { label: 'Đơn hàng', value: 'Các đơn đặt trong kỳ, kèm số đã thu và còn nợ' },
    { label: 'Hàng đã giao', value: 'Từng mã hàng của các đơn giao xong trong kỳ' },
    { label: 'Thu và hoàn tiền', value: 'Các khoản tiền được ghi nhận trong kỳ' }
];

function createMonthToDateQuery(): AccountingExportQuery {
    const now = Date.now();
    return { from: `${getVietnamMonth(now)}-01`, to: getVietnamDate(now) };
}

export function AccountingExportModal({ onClose }: { onClose: () => void }): ReactElement {
    const [query, setQuery] = useState(createMonthToDateQuery);
    const { download, isDownloading } = useDownload(orderRoutes.exportAccounting);
    return (
        <Modal opened size="lg" title="Xuất cho kế toán" onClose={onClose}>
            <Stack>
                <SimpleGrid cols={2}>
                    <DateRangeFilter
                        label="Kỳ kế toán"
                        isClearable={false}
                        value={[query.from, query.to]}
                        onChange={([from, to]) => from && to && setQuery({ ...query, from, to })}
                    />
                    <StoreSelect
                        aria-label="Cửa hàng"
                        placeholder="Tất cả cửa hàng"
                        clearable
                        value={query.storeId ?? null}
                        onChange={(storeId) => setQuery({ ...query, storeId: storeId ?? undefined })}
                    />
                </SimpleGrid>
                <DetailList items={SHEET_DESCRIPTIONS} />
                <Button leftSection={<IoDownloadOutline />} loading={isDownloading} onClick={() => download({ query })}>
                    Tải tệp Excel
                </Button>
            </Stack>
        </Modal>
    );
}
