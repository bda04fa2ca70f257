import { formatNumber, partnerRoutes, VOUCHER_CODE_CAPACITY } from '@kho-zin/contract';
import { SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoBuildOutline, IoKeypadOutline, IoTicketOutline } from 'react-icons/io5';
import { FigureCard } from '../../components';
import { useApiQuery } from '../../hooks';
import { RedemptionTable } from './RedemptionTable';

function formatCount(count: number | undefined): string {
    return count === undefined ? '—' : formatNumber(count);
}

export default function RedemptionsTab(): ReactElement {
    const usage = useApiQuery(partnerRoutes.getVoucherCodeUsage, {}).data;
    return (
        <>
            <SimpleGrid cols={3}>
                <FigureCard
                    label="Phiếu đã lắp"
                    value={formatCount(usage?.redeemedCount)}
                    icon={IoBuildOutline}
                    tone="green"
                />
                <FigureCard
                    label="Phiếu chưa dùng"
                    value={formatCount(usage?.issuedCount)}
                    icon={IoTicketOutline}
                    tone="gold"
                />
                <FigureCard
                    label="Mã còn trống"
                    value={formatCount(usage && VOUCHER_CODE_CAPACITY - usage.takenCount)}
                    icon={IoKeypadOutline}
                    tone="blue"
                />
            </SimpleGrid>
            <RedemptionTable />
        </>
    );
}
