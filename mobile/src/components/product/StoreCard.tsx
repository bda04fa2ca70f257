import { formatNumber, getProvinceName, type StoreSummary } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Avatar, Card, Icon, RatingLabel, Row, Stack, Text, VerifiedName } from '../ui';

interface StoreCardProps {
    store: StoreSummary;
    onPress: (store: StoreSummary) => void;
    style?: StyleProp<ViewStyle>;
}

function ProductCount({ count }: { count: number }): ReactNode {
    const { t } = useTranslation('ui');
    return (
        <Text variant="caption" color="muted" numberOfLines={1}>
            {t('store.productCount', { count, quantity: formatNumber(count) })}
        </Text>
    );
}

/** The tile of a carousel or grid; `style` gives it its width. */
export function StoreCard({ store, onPress, style }: StoreCardProps): ReactNode {
    return (
        <Card padding="md" gap="sm" onPress={() => onPress(store)} style={style}>
            <Row>
                <Avatar name={store.name} imageUrl={store.logoUrl} size={36} />
                <Stack flex>
                    <RatingLabel rating={store.rating} />
                    <ProductCount count={store.productCount} />
                </Stack>
            </Row>
            <Stack>
                <VerifiedName name={store.name} isVerified={store.verified} />
                <Text variant="caption" color="muted" numberOfLines={1}>
                    {getProvinceName(store.province)}
                </Text>
            </Stack>
        </Card>
    );
}

/** The full-width card of a list or a product page. */
export function StoreRow({ store, onPress, style }: StoreCardProps): ReactNode {
    return (
        <Card padding="md" onPress={() => onPress(store)} style={style}>
            <Row gap="md">
                <Avatar name={store.name} imageUrl={store.logoUrl} size={48} />
                <Stack flex>
                    <VerifiedName name={store.name} isVerified={store.verified} />
                    <Row gap="xs">
                        <RatingLabel rating={store.rating} />
                        <Text flex variant="caption" color="muted" numberOfLines={1}>
                            · {getProvinceName(store.province)}
                        </Text>
                    </Row>
                    <ProductCount count={store.productCount} />
                </Stack>
                <Icon name="chevron-forward" size={18} color="muted" />
            </Row>
        </Card>
    );
}
