import type { Storefront } from '@kho-zin/contract';
import type { ReactNode } from 'react';

/** A tab of the store's page. Each is a list that scrolls `header` with its own content. */
export interface StoreSectionProps {
    store: Storefront;
    header: ReactNode;
    onRefresh: () => Promise<unknown>;
}
