import {
    formatInVietnamTime,
    formatMoney,
    formatNumber,
    getProvinceName,
    spacing,
    type Storefront
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Avatar, Card, Chip, Divider, formatRating, Icon, Row, Stack, Text, VerifiedName, type IconName } from '../ui';
import { StoreCover } from './StoreCover';

function Statistic({ value, label, icon }: { value: string; label: string; icon?: IconName }): ReactNode {
    return (
        <Stack flex align="center">
            <Row gap="xs">
                {icon && <Icon name={icon} size={15} color="star" />}
                <Text shrink variant="heading">
                    {value}
                </Text>
            </Row>
            <Text variant="caption" color="muted" align="center">
                {label}
            </Text>
        </Stack>
    );
}

function StoreStatistics({
    store: { rating, ratingCount, productCount, createdAt }
}: {
    store: Storefront;
}): ReactNode {
    const { t } = useTranslation('stores');
    const styles = useStyles();
    return (
        <Row gap="xs" align="stretch">
            <Statistic
                icon={rating === null ? 'star-outline' : 'star'}
                value={rating === null ? t('page.unrated') : formatRating(rating)}
                label={t('reviews.count', { count: ratingCount, quantity: formatNumber(ratingCount) })}
            />
            <View style={styles.separator} />
            <Statistic value={formatNumber(productCount)} label={t('page.listings')} />
            <View style={styles.separator} />
            <Statistic value={formatInVietnamTime(createdAt, 'MM/yyyy')} label={t('page.joined')} />
        </Row>
    );
}

function FactLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
    return (
        <Row>
            <Icon name={icon} size={16} color="gold" />
            <Text flex variant="small" color="secondary">
                {text}
            </Text>
        </Row>
    );
}

/** The head of a store's page. The cover extends over the list's padding. */
export function StoreHero({ store }: { store: Storefront }): ReactNode {
    const { t } = useTranslation('stores');
    const styles = useStyles();
    const shippingText =
        store.freeShippingFrom === null
            ? t('page.nationwide')
            : t('page.freeShipping', { amount: formatMoney(store.freeShippingFrom) });
    return (
        <View>
            <View style={styles.cover}>
                <StoreCover coverUrl={store.coverUrl} />
                {store.verified && (
                    <Chip tone="gold" icon="shield-checkmark" label={t('page.officialDealer')} style={styles.badge} />
                )}
            </View>
            <Card>
                <Row gap="md">
                    <Avatar name={store.name} imageUrl={store.logoUrl} size={56} />
                    <Stack flex>
                        <VerifiedName
                            role="heading"
                            variant="title"
                            numberOfLines={2}
                            name={store.name}
                            isVerified={store.verified}
                        />
                        <Text variant="small" color="muted">
                            {getProvinceName(store.province)}
                        </Text>
                    </Stack>
                </Row>
                <StoreStatistics store={store} />
                <Divider />
                <Stack gap="xs">
                    {store.openingHours !== '' && <FactLine icon="time-outline" text={store.openingHours} />}
                    <FactLine icon="truck" text={shippingText} />
                </Stack>
            </Card>
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    cover: { margin: -spacing.lg, marginBottom: -spacing.xl },
    badge: { position: 'absolute', top: spacing.md, left: spacing.lg },
    separator: { width: 1, marginVertical: spacing.xs, backgroundColor: colors.border }
}));
