import {
    getPartKey,
    radii,
    spacing,
    type ReferencePart,
    type ReferencePrefix,
    type ReferenceSubstitute
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStyles } from '../../hooks/useTheme';
import { PriceText, ProductLine, StockLabel } from '../product';
import { Card, Icon, Row, Stack, Text } from '../ui';

const CHEVRON = <Icon name="chevron-forward" size={18} color="muted" />;

export function PrefixRow({ row, onPress }: { row: ReferencePrefix; onPress: () => void }): ReactNode {
    const styles = useStyles();
    return (
        <Card padding="md" onPress={onPress}>
            <Row gap="md">
                <View style={styles.prefix}>
                    <Text variant="subheading" color="brand" align="center">
                        {row.prefix}
                    </Text>
                </View>
                <Stack flex>
                    <Text variant="subheading" weight="semibold">
                        {row.name}
                    </Text>
                    <Text variant="caption" color="muted">
                        {row.maker}
                    </Text>
                </Stack>
                {CHEVRON}
            </Row>
        </Card>
    );
}

export function ReferencePartRow({ part }: { part: ReferencePart }): ReactNode {
    const { t } = useTranslation('diagrams');
    const navigation = useAppNavigation();
    const caption = [part.partNo, part.brand, t('reference.sellerCount', { count: part.sellerCount })]
        .filter(Boolean)
        .join(' · ');
    return (
        <Card padding="md" onPress={() => navigation.push('Product', { sku: part.sku })}>
            <ProductLine imageUrl={part.imageUrl} imageSize={56} name={part.name} caption={caption}>
                <Row wrap justify="space-between">
                    <PriceText price={part.price} size="small" />
                    <StockLabel stock={part.stock} />
                </Row>
            </ProductLine>
        </Card>
    );
}

export function SubstituteRow({ row: { partNo, substituteNo, offer } }: { row: ReferenceSubstitute }): ReactNode {
    const { t } = useTranslation('diagrams');
    const navigation = useAppNavigation();
    const openOffer = (): void =>
        offer ? navigation.push('Product', { sku: offer.sku }) : navigation.navigate('Search', { q: substituteNo });
    return (
        <Card padding="md" gap="sm" onPress={openOffer}>
            <Row wrap aria-label={t('reference.substitution', { partNo, substituteNo })}>
                <Text variant="small" color="secondary">
                    {partNo}
                </Text>
                <Icon name="arrow-forward" size={16} color="brand" />
                <Text variant="label" weight="bold" color="brand">
                    {substituteNo}
                </Text>
            </Row>
            {offer ? (
                <ProductLine
                    imageUrl={offer.imageUrl}
                    name={offer.name}
                    caption={
                        getPartKey(offer.partNo) === getPartKey(substituteNo)
                            ? undefined
                            : t('reference.currentNumber', { partNo: offer.partNo })
                    }
                >
                    <Row wrap justify="space-between">
                        <PriceText price={offer.price} size="small" />
                        <StockLabel stock={offer.stock} />
                    </Row>
                </ProductLine>
            ) : (
                <Text variant="caption" color="muted">
                    {t('rows.unsold')}
                </Text>
            )}
        </Card>
    );
}

const useStyles = createStyles(({ colors }) => ({
    prefix: { minWidth: 68, padding: spacing.sm, borderRadius: radii.field, backgroundColor: colors.brandWash }
}));
