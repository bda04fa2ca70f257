import { referenceRoutes } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { EmptyState, PagedList } from '../ui';
import { PrefixRow, ReferencePartRow, SubstituteRow } from './ReferenceRows';

interface ReferenceListProps {
    q: string;
    header: ReactNode;
}

function NoRows(): ReactNode {
    const { t } = useTranslation('diagrams');
    return <EmptyState icon="search" title={t('reference.emptyTitle')} message={t('reference.emptyMessage')} />;
}

export function PrefixList({
    q,
    header,
    onSelect
}: ReferenceListProps & { onSelect: (prefix: string) => void }): ReactNode {
    const query = usePagedQuery(referenceRoutes.listReferencePrefixes, { query: { q } }, { persist: q === '' });
    return (
        <PagedList
            key={q}
            query={query}
            header={header}
            gap="sm"
            empty={<NoRows />}
            getKey={(row) => row.prefix}
            renderItem={(row) => <PrefixRow row={row} onPress={() => onSelect(row.prefix)} />}
        />
    );
}

export function ReferencePartList({ q, header }: ReferenceListProps): ReactNode {
    const query = usePagedQuery(referenceRoutes.listReferenceParts, { query: { q } }, { persist: q === '' });
    return (
        <PagedList
            key={q}
            query={query}
            header={header}
            gap="sm"
            empty={<NoRows />}
            getKey={(part) => part.sku}
            renderItem={(part) => <ReferencePartRow part={part} />}
        />
    );
}

export function SubstituteList({ q, header }: ReferenceListProps): ReactNode {
    const query = usePagedQuery(referenceRoutes.listReferenceSubstitutes, { query: { q } }, { persist: q === '' });
    return (
        <PagedList
            key={q}
            query={query}
            header={header}
            gap="sm"
            empty={<NoRows />}
            getKey={(row) => `${row.partNo}>${row.substituteNo}`}
            renderItem={(row) => <SubstituteRow row={row} />}
        />
    );
}
