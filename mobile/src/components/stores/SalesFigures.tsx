import { formatMoney, type SalesSummary } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderFigures } from '../layout/HeaderFigures';

/** Today's and this month's sales, for the dealer header. */
export function SalesFigures({ sales }: { sales: SalesSummary | undefined }): ReactNode {
    const { t } = useTranslation('stores');
    return (
        <HeaderFigures
            figures={[
                { label: t('sales.today'), value: sales && formatMoney(sales.today.amount) },
                { label: t('sales.month'), value: sales && formatMoney(sales.month.amount) }
            ]}
        />
    );
}
