import { useState } from 'react';

/**
 * Holds the list item that a dialog edits. The item follows refetches of `items`, and remains available if a refetch
 * drops it from the list, so that the dialog does not close over unsaved input.
 */
export function useActiveItem<Item>(items: Item[], idKey: keyof Item): [Item | null, (item: Item | null) => void] {
    const [snapshot, setSnapshot] = useState<Item | null>(null);
    const activeItem = snapshot && (items.find((item) => item[idKey] === snapshot[idKey]) ?? snapshot);
    return [activeItem, setSnapshot];
}
