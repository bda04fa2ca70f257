import { formatNumber, partnerRoutes, VOUCHER_CODE_CAPACITY } from '@kho-zin/contract';
import { Alert } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoWarningOutline } from 'react-icons/io5';
import { useApiQuery } from '../../hooks';

export function VoucherCodeAlert(): ReactElement | null {
    const usage = useApiQuery(partnerRoutes.getVoucherCodeUsage, {}).data;
    if (!usage?.isRunningLow) return null;
    return (
        <Alert color="amber" icon={<IoWarningOutline />} title="Đã dùng hết một nửa số mã phiếu lắp đặt">
            Đã cấp {formatNumber(usage.takenCount)} trong {formatNumber(VOUCHER_CODE_CAPACITY)} mã. Mã không được dùng
            lại, nên càng ngày càng dễ đoán trúng và sẽ đến lúc hết. Hãy báo bộ phận kỹ thuật để tăng độ dài mã.
        </Alert>
    );
}
