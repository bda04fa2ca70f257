import { orderRoutes } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { EmptyState, PagedList } from '../ui';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';
import type { StoreSectionProps } from './storeSection';

export function StoreReviews({ store, header, onRefresh }: StoreSectionProps): ReactNode {
    const { t } = useTranslation('stores');
    const reviews = usePagedQuery(orderRoutes.listStoreReviews, { params: { id: store.id } });
    return (
        <PagedList
            query={reviews}
            getKey={(review) => review.id}
            renderItem={(review) => <ReviewCard review={review} />}
            header={
                <>
                    {header}
                    <RatingSummary store={store} />
                </>
            }
            empty={
                <EmptyState
                    icon="star-outline"
                    tone="gold"
                    title={t('reviews.emptyTitle')}
                    message={t('reviews.emptyMessage')}
                />
            }
            onRefresh={onRefresh}
        />
    );
}
