import type { OrderListPreview, OrderListProblem } from '@kho-zin/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderListChoices, type ResolvedLine } from '../../hooks/business/useOrderListChoices';
import { ItemList, ListSkeleton, Notice, QueryView, Screen, ScreenHeader } from '../ui';
import { LineCard } from './LineCard';
import { ListingSheet } from './ListingSheet';
import { PreferredStoreInput } from './PreferredStoreInput';
import { PreviewFooter } from './PreviewFooter';
import { ProblemCard } from './ProblemCard';

interface PreviewOptions {
    title: string;
    subtitle?: string;
    /** Receives, as rows of an order list, what could not be put in the cart. */
    onAdded?: (remainingRows: string[]) => void;
}

function LoadedPreview({
    preview,
    title,
    subtitle,
    onAdded
}: PreviewOptions & { preview: OrderListPreview }): ReactNode {
    const { t } = useTranslation('business');
    const { lines, problems, sheetName } = preview;
    const choices = useOrderListChoices(lines);
    const { resolvedLines, changeLine } = choices;
    const [openCode, setOpenCode] = useState<string | null>(null);
    const openLine = resolvedLines.find(({ line }) => line.code === openCode);

    function renderRow(row: OrderListProblem | ResolvedLine): ReactNode {
        if ('reason' in row) return <ProblemCard problem={row} />;
        return (
            <LineCard
                resolvedLine={row}
                onChangeQty={(qty) => changeLine(row.line, { qty, sku: row.listing?.sku })}
                onChooseListing={() => setOpenCode(row.line.code)}
            />
        );
    }

    return (
        <Screen
            header={<ScreenHeader title={title} subtitle={subtitle} />}
            footer={<PreviewFooter resolvedLines={resolvedLines} problems={problems} onAdded={onAdded} />}
            isScrollable={false}
        >
            <ItemList
                items={[...problems, ...resolvedLines]}
                gap="sm"
                getKey={(row) => String('reason' in row ? row.row : row.line.rows[0])}
                getItemType={(row) => ('reason' in row ? 'problem' : 'line')}
                renderItem={renderRow}
                header={
                    <>
                        {sheetName !== null && <Notice message={t('preview.oneSheet', { sheetName })} />}
                        <PreferredStoreInput choices={choices} />
                    </>
                }
            />
            {openLine && (
                <ListingSheet
                    resolvedLine={openLine}
                    onSelect={(sku) => changeLine(openLine.line, { sku })}
                    onClose={() => setOpenCode(null)}
                />
            )}
        </Screen>
    );
}

/** The screen on which a pasted list, a file or an earlier order is checked before it goes into the cart. */
export function ListPreview({
    query,
    ...options
}: PreviewOptions & { query: UseQueryResult<OrderListPreview> }): ReactNode {
    if (query.data) return <LoadedPreview preview={query.data} {...options} />;
    return (
        <Screen header={<ScreenHeader title={options.title} subtitle={options.subtitle} />}>
            <QueryView query={query} skeleton={<ListSkeleton shape="product" />}>
                {() => null}
            </QueryView>
        </Screen>
    );
}
