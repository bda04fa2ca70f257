import { BUSINESS_TYPE_LABELS, formatDate, type StoreReview } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { Avatar, Card, RatingStars, Row, Stack, Text } from '../ui';

export function ReviewCard({ review, children }: { review: StoreReview; children?: ReactNode }): ReactNode {
    const { t } = useTranslation('stores');
    const language = useLanguage();
    const buyerName = review.buyerName ?? t('reviews.anonymous');
    const businessType = review.buyerBusinessType && BUSINESS_TYPE_LABELS[review.buyerBusinessType][language];
    return (
        <Card gap="sm">
            <Row gap="md">
                <Avatar name={buyerName} size={40} />
                <Stack flex>
                    <Text variant="subheading" numberOfLines={1}>
                        {buyerName}
                    </Text>
                    <Text variant="caption" color="muted">
                        {[businessType, formatDate(review.createdAt)].filter(Boolean).join(' · ')}
                    </Text>
                </Stack>
            </Row>
            <RatingStars rating={review.rating} size={16} />
            {review.comment !== '' && <Text color="secondary">{review.comment}</Text>}
            {children}
        </Card>
    );
}
