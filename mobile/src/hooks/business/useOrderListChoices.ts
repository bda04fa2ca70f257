import {
    ORDER_LIST_STATUSES,
    resolveOrderListLine,
    type OrderListChoice,
    type OrderListLine,
    type OrderListResolution
} from '@kho-zin/contract';
import { useMemo, useState } from 'react';

export interface ResolvedLine extends OrderListResolution {
    line: OrderListLine;
}

export interface OrderListChoices {
    /** Those that need attention first. A choice never moves a line. */
    resolvedLines: ResolvedLine[];
    preferredStoreId: string | null;
    preferStore: (storeId: string | null) => void;
    changeLine: (line: OrderListLine, choice: OrderListChoice) => void;
}

function getAttentionRank(line: OrderListLine): number {
    const { status } = resolveOrderListLine(line);
    return ORDER_LIST_STATUSES.indexOf(status === 'several_sellers' ? 'found' : status);
}

/** Holds the buyer's choices of seller, substitute and quantity, and applies them to `lines`. */
export function useOrderListChoices(lines: OrderListLine[]): OrderListChoices {
    const [choicesByCode, setChoicesByCode] = useState(new Map<string, OrderListChoice>());
    const [preferredStoreId, preferStore] = useState<string | null>(null);
    const sortedLines = useMemo(
        () => [...lines].sort((first, second) => getAttentionRank(first) - getAttentionRank(second)),
        [lines]
    );
    return {
        resolvedLines: sortedLines.map((line) => ({
            line,
            ...resolveOrderListLine(line, { ...choicesByCode.get(line.code), storeId: preferredStoreId })
        })),
        preferredStoreId,
        preferStore,
        changeLine: ({ code }, choice) =>
            setChoicesByCode((choices) => new Map(choices).set(code, { ...choices.get(code), ...choice }))
    };
}
