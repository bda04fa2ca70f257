import { formatMoney, formatNumber, listOrderListOptions } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResolvedLine } from '../../hooks/business/useOrderListChoices';
import { OptionSheet, type Option } from '../ui';

interface ListingSheetProps {
    resolvedLine: ResolvedLine;
    onSelect: (sku: string) => void;
    onClose: () => void;
}

/** Offers a line's sellers and then its substitutes. */
export function ListingSheet({ resolvedLine, ...sheetProps }: ListingSheetProps): ReactNode {
    const { t } = useTranslation('business');
    const { line, status } = resolvedLine;
    const options = listOrderListOptions(line).map((listing): Option<string> => {
        const isSubstitute = line.substitutes.includes(listing);
        const stock = t('preview.stock', { stock: formatNumber(listing.stock) });
        return {
            value: listing.sku,
            icon: isSubstitute ? 'swap-horizontal' : 'storefront-outline',
            label: `${formatMoney(listing.price)} · ${listing.storeName}`,
            description: isSubstitute ? `${listing.name}\n${listing.partNo} · ${stock}` : stock
        };
    });
    return (
        <OptionSheet
            isOpen
            title={t(status === 'superseded' ? 'preview.chooseSubstitute' : 'preview.chooseSeller')}
            options={options}
            value={resolvedLine.listing?.sku}
            {...sheetProps}
        />
    );
}
