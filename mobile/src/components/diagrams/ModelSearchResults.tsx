import { vehicleRoutes, type ModelCode } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useSavedModelCodes } from '../../hooks/useSavedBikes';
import { EmptyState, PagedList } from '../ui';
import { ModelCodeCard } from './ModelCodeCard';

interface ModelSearchResultsProps {
    /** Empty for all model codes. */
    q: string;
    header?: ReactNode;
    onSelect: (model: ModelCode) => void;
}

export function ModelSearchResults({ q, header, onSelect }: ModelSearchResultsProps): ReactNode {
    const { t } = useTranslation('diagrams');
    const savedCodes = useSavedModelCodes();
    const models = usePagedQuery(vehicleRoutes.listModelCodes, { query: { q } }, { persist: q === '' });
    return (
        <PagedList
            key={q}
            query={models}
            header={header}
            getKey={(model) => model.code}
            renderItem={(model) => (
                <ModelCodeCard model={model} isSaved={savedCodes.includes(model.code)} onPress={onSelect} />
            )}
            empty={<EmptyState icon="search" title={t('models.noMatchTitle')} message={t('models.noMatchMessage')} />}
        />
    );
}
