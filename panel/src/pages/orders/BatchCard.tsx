import {
    BATCH_STATUS_LABELS,
    BATCH_STATUS_TONES,
    formatMoney,
    formatNumber,
    type Batch,
    type Order
} from '@kho-zin/contract';
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { SectionCard, ToneBadge } from '../../components';
import { BatchMenu } from './BatchMenu';
import { HandoverModal } from './HandoverModal';
import { LineTable } from './LineTable';

function describeShipment({ carrier, trackingNo, codAmount, isCodCollected }: Batch): string {
    const codText = codAmount > 0 && `${isCodCollected ? 'Đã thu hộ' : 'Thu hộ'} ${formatMoney(codAmount)}`;
    return [carrier, trackingNo ?? 'Chưa có mã vận đơn', codText].filter(Boolean).join(' · ');
}

export function BatchCard({ order, batch }: { order: Order; batch: Batch }): ReactElement {
    const [isHandoverOpen, handover] = useDisclosure();
    const { status, handoverUrl } = batch;
    const actions = (
        <>
            <ToneBadge tone={BATCH_STATUS_TONES[status]}>{BATCH_STATUS_LABELS[status].vi}</ToneBadge>
            {(handoverUrl !== null || batch.actions.includes('attach_handover')) && (
                <Button
                    size="xs"
                    variant="light"
                    color={handoverUrl ? undefined : 'gray'}
                    leftSection={<IoDocumentTextOutline />}
                    onClick={handover.open}
                >
                    {handoverUrl ? 'Xem biên bản' : 'Thêm biên bản'}
                </Button>
            )}
            <BatchMenu order={order} batch={batch} />
        </>
    );
    return (
        <SectionCard title={`Đợt ${batch.number}`} description={describeShipment(batch)} actions={actions} isFlush>
            <LineTable
                lines={batch.items}
                columns={[{ title: 'Số lượng', render: (line) => `${formatNumber(line.qty)} ${line.unit}` }]}
            />
            {isHandoverOpen && <HandoverModal batch={batch} onClose={handover.close} />}
        </SectionCard>
    );
}
