import { formatNumber, type StoreSummary } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, formatRating, RatingStars, Row, Stack, Text } from '../ui';

export function RatingSummary({ store: { rating, ratingCount } }: { store: StoreSummary }): ReactNode {
    const { t } = useTranslation('stores');
    if (rating === null) return null;
    return (
        <Card variant="gold">
            <Row gap="lg">
                <Text variant="display" color="gold">
                    {formatRating(rating)}
                </Text>
                <Stack flex gap="xs">
                    <RatingStars rating={rating} size={18} />
                    <Text variant="caption" color="secondary">
                        {t('reviews.summary', { count: ratingCount, quantity: formatNumber(ratingCount) })}
                    </Text>
                </Stack>
            </Row>
        </Card>
    );
}
