import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderExportCard } from '../../components/business/OrderExportCard';
import { PriceListExportCard } from '../../components/business/PriceListExportCard';
import { Screen, ScreenHeader } from '../../components/ui';

export function ExportsScreen(): ReactNode {
    const { t } = useTranslation('business');
    return (
        <Screen header={<ScreenHeader title={t('exports.title')} />}>
            <PriceListExportCard />
            <OrderExportCard />
        </Screen>
    );
}
