import { orderRoutes, REVIEW_STATUS_LABELS, type ManagedReview } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../../components/form';
import { RatingSummary } from '../../components/stores/RatingSummary';
import { ReviewCard } from '../../components/stores/ReviewCard';
import { Button, Chip, EmptyState, PagedList, Row, Screen, ScreenHeader } from '../../components/ui';
import { useOwnStore } from '../../hooks/stores/useOwnStore';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { usePagedQuery } from '../../hooks/usePagedQuery';

function DealerReviewCard({ review, onReport }: { review: ManagedReview; onReport: () => void }): ReactNode {
    const { t } = useTranslation('stores');
    const language = useLanguage();
    const navigation = useAppNavigation();
    return (
        <ReviewCard review={review}>
            <Row wrap justify="space-between">
                <Button
                    label={review.orderCode}
                    icon="receipt-outline"
                    variant="tonal"
                    size="small"
                    onPress={() => navigation.navigate('DealerOrder', { orderId: review.orderId })}
                />
                {review.status === 'published' ? (
                    <Button
                        label={t('reviews.report')}
                        icon="flag-outline"
                        variant="text"
                        tone="neutral"
                        size="small"
                        onPress={onReport}
                    />
                ) : (
                    <Chip
                        label={REVIEW_STATUS_LABELS[review.status][language]}
                        tone={review.status === 'reported' ? 'amber' : 'neutral'}
                    />
                )}
            </Row>
        </ReviewCard>
    );
}

export function DealerReviewsScreen(): ReactNode {
    const { t } = useTranslation('stores');
    const ownStore = useOwnStore();
    const store = ownStore.data?.store;
    const reviews = usePagedQuery(orderRoutes.listDealerReviews, {});
    const [reportedReviewId, setReportedReviewId] = useState<string | null>(null);
    const report = useApiMutation(orderRoutes.reportReview, {
        invalidates: [orderRoutes.listDealerReviews],
        successMessage: t('reviews.reported'),
        silentErrors: 'all'
    });
    return (
        <Screen header={<ScreenHeader title={t('reviews.title')} />} isScrollable={false}>
            <PagedList
                query={reviews}
                getKey={(review) => review.id}
                renderItem={(review) => (
                    <DealerReviewCard review={review} onReport={() => setReportedReviewId(review.id)} />
                )}
                header={store && <RatingSummary store={store} />}
                empty={
                    <EmptyState
                        icon="star-outline"
                        tone="gold"
                        title={t('reviews.emptyTitle')}
                        message={t('reviews.emptyMessage')}
                    />
                }
                onRefresh={ownStore.refetch}
            />
            {reportedReviewId !== null && (
                <ReasonSheet
                    isOpen
                    onClose={() => setReportedReviewId(null)}
                    title={t('reviews.reportTitle')}
                    subtitle={t('reviews.reportHint')}
                    submitLabel={t('reviews.sendReport')}
                    presets={[
                        t('reviews.reasons.abusive'),
                        t('reviews.reasons.unrelated'),
                        t('reviews.reasons.advertising')
                    ]}
                    onSubmit={(reason) => report.mutateAsync({ params: { id: reportedReviewId }, body: { reason } })}
                />
            )}
        </Screen>
    );
}
