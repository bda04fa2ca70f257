import { formatNumber, LISTING_STATUS_LABELS, type ListingSummary } from '@kho-zin/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { PriceText, ProductLine, StockLabel } from '../product';
import { Card, Chip, Row, Text } from '../ui';

interface ListingCardProps {
    listing: ListingSummary;
    onPress: (listing: ListingSummary) => void;
}

export const ListingCard = memo(function ListingCard({ listing, onPress }: ListingCardProps): ReactNode {
    const { t } = useTranslation('catalog');
    const language = useLanguage();
    const { onHand, reserved, soldCount } = listing;
    const quantities = [
        t('stock.onHand', { quantity: formatNumber(onHand) }),
        reserved > 0 && t('stock.reserved', { quantity: formatNumber(reserved) }),
        soldCount > 0 && t('stock.sold', { quantity: formatNumber(soldCount) })
    ];
    return (
        <Card padding="md" testID="listing-card" onPress={() => onPress(listing)}>
            <ProductLine imageUrl={listing.imageUrl} imageSize={72} name={listing.name} caption={listing.partNo}>
                <Row wrap gap="none" justify="space-between">
                    <PriceText price={listing.retailPrice} />
                    {listing.isArchived ? (
                        <Chip shape="tag" label={LISTING_STATUS_LABELS.archived[language]} />
                    ) : (
                        <StockLabel stock={onHand - reserved} />
                    )}
                </Row>
                <Text variant="caption" color="secondary">
                    {quantities.filter(Boolean).join(' · ')}
                </Text>
                {listing.needsServiceReview && (
                    <Text variant="caption" weight="semibold" color="warning">
                        {t('stock.needsReview')}
                    </Text>
                )}
            </ProductLine>
        </Card>
    );
});
