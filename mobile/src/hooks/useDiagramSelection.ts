import type { DiagramRow, ProductSummary } from '@kho-zin/contract';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { CartLine } from '../stores/cartStore';

/** A new object for every selection, so that selecting the same number again brings it back into view. */
interface CalloutSelection {
    no: number;
    source: 'drawing' | 'list' | 'link';
}

/** The parts that are ticked to be added together. */
export interface PartChecklist {
    lines: (CartLine & { no: number })[];
    isChecked: (row: DiagramRow, product: ProductSummary) => boolean;
    toggle: (row: DiagramRow, product: ProductSummary) => void;
}

export interface DiagramSelection {
    selection: CalloutSelection | null;
    selectOnDrawing: (no: number) => void;
    selectInList: (no: number) => void;
    /** Null outside multi-select mode. */
    checklist: PartChecklist | null;
    openChecklist: () => void;
    closeChecklist: () => void;
    checkAll: () => void;
}

function getCheckKey(row: DiagramRow, product: ProductSummary): string {
    return JSON.stringify([row.no, row.partNo, row.note, product.sku]);
}

/** Returns the listing that `row` stands for, unless the buyer has to choose a variant or accept a substitute. */
function getUnambiguousOffer(row: DiagramRow, rows: DiagramRow[]): ProductSummary | null {
    const hasVariants = rows.some((other) => other !== row && other.no === row.no);
    return row.offer?.stock && !hasVariants ? row.offer : null;
}

export function useDiagramSelection(rows: DiagramRow[], linkedNo: number | undefined): DiagramSelection {
    const [selection, setSelection] = useState<CalloutSelection | null>(null);
    const [checkedKeys, setCheckedKeys] = useState<string[] | null>(null);
    useEffect(() => setSelection(linkedNo ? { no: linkedNo, source: 'link' } : null), [linkedNo]);

    const checklist = useMemo((): PartChecklist | null => {
        if (!checkedKeys) return null;
        // A part that sells out while it is ticked drops out of the list.
        const isChecked: PartChecklist['isChecked'] = (row, product) =>
            product.stock > 0 && checkedKeys.includes(getCheckKey(row, product));
        return {
            isChecked,
            lines: rows.flatMap((row) => {
                const product = row.offer?.stock ? row.offer : row.substitute;
                return product && isChecked(row, product) ? [{ product, qty: row.quantity, no: row.no }] : [];
            }),
            toggle(row, product) {
                const key = getCheckKey(row, product);
                setCheckedKeys(
                    (keys) => keys && (keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key])
                );
            }
        };
    }, [checkedKeys, rows]);

    return {
        selection,
        checklist,
        selectInList: useCallback((no) => setSelection({ no, source: 'list' }), []),
        selectOnDrawing(no) {
            setSelection({ no, source: 'drawing' });
            const row = rows.find((candidate) => candidate.no === no);
            const offer = row && getUnambiguousOffer(row, rows);
            if (offer) checklist?.toggle(row, offer);
        },
        openChecklist: () => setCheckedKeys([]),
        closeChecklist: () => setCheckedKeys(null),
        checkAll() {
            const keys = rows.flatMap((row) => {
                const offer = getUnambiguousOffer(row, rows);
                return offer ? [getCheckKey(row, offer)] : [];
            });
            setCheckedKeys([...new Set([...(checkedKeys ?? []), ...keys])]);
        }
    };
}
