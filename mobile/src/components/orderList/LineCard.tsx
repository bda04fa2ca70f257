import {
    formatNumber,
    listOrderListOptions,
    MIN_TOUCH_TARGET,
    radii,
    spacing,
    type OrderListStatus,
    type Tone
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResolvedLine } from '../../hooks/business/useOrderListChoices';
import { createStyles } from '../../hooks/useTheme';
import { PriceText, ProductLine } from '../product';
import { Card, CardAction, Icon, QuantityStepper, Row, Stack, Text, Touchable, type IconName } from '../ui';

const STATUS_STYLES: Record<OrderListStatus, { tone: Tone; icon: IconName }> = {
    superseded: { tone: 'violet', icon: 'swap-horizontal' },
    out_of_stock: { tone: 'red', icon: 'close-circle' },
    reduced: { tone: 'amber', icon: 'warning' },
    substituted: { tone: 'violet', icon: 'swap-horizontal' },
    several_sellers: { tone: 'blue', icon: 'storefront' },
    found: { tone: 'green', icon: 'checkmark-circle' }
};

interface LineCardProps {
    resolvedLine: ResolvedLine;
    onChangeQty: (qty: number) => void;
    onChooseListing: () => void;
}

function LineStatus({ resolvedLine: { line, status, qty } }: Pick<LineCardProps, 'resolvedLine'>): ReactNode {
    const { t } = useTranslation('business');
    const { tone, icon } = STATUS_STYLES[status];
    return (
        <Row gap="xs">
            <Icon name={icon} size={13} color={tone} />
            <Text flex variant="caption" weight="semibold" color={tone}>
                {t(`preview.statuses.${status}`, {
                    code: line.code,
                    requested: formatNumber(line.qty),
                    available: formatNumber(qty),
                    sellerCount: line.listings.filter(({ stock }) => stock > 0).length
                })}
            </Text>
        </Row>
    );
}

function LineOffer({ resolvedLine: { line, listing, qty }, onChangeQty, onChooseListing }: LineCardProps): ReactNode {
    const { t } = useTranslation('business');
    const styles = useStyles();
    if (!listing) return null;
    const offer = (
        <Stack flex>
            <PriceText price={listing.price} retailPrice={listing.retailPrice} size="small" />
            <Text variant="caption" color="secondary" numberOfLines={1}>
                {listing.storeName}
            </Text>
        </Stack>
    );
    return (
        <Row wrap justify="flex-end">
            {listOrderListOptions(line).length > 1 ? (
                <Touchable
                    accessibilityHint={t('preview.chooseSeller')}
                    onPress={onChooseListing}
                    style={[styles.offer, styles.changeableOffer]}
                >
                    {offer}
                    <Icon name="chevron-down" size={16} color="secondary" />
                </Touchable>
            ) : (
                <Row style={styles.offer}>{offer}</Row>
            )}
            <QuantityStepper
                key={line.code}
                value={qty}
                min={0}
                max={listing.stock}
                itemName={line.code}
                onChange={onChangeQty}
            />
        </Row>
    );
}

export function LineCard(props: LineCardProps): ReactNode {
    const { t } = useTranslation('business');
    const { line, listing, status } = props.resolvedLine;
    const product = listing ?? line.listings[0];
    const footer = status === 'superseded' && (
        <CardAction label={t('preview.chooseSubstitute')} tone="violet" onPress={props.onChooseListing} />
    );
    return (
        <Card padding="md" gap="sm" footer={footer} testID="order-list-line">
            <ProductLine
                imageUrl={product?.imageUrl ?? null}
                imageSize={52}
                name={product?.name ?? line.name ?? line.code}
                caption={t('preview.lineCaption', { code: product?.partNo ?? line.code, rows: line.rows.join(' + ') })}
            >
                <LineStatus resolvedLine={props.resolvedLine} />
            </ProductLine>
            <LineOffer {...props} />
        </Card>
    );
}

const useStyles = createStyles(({ colors }) => ({
    offer: { flex: 1, flexDirection: 'row', alignItems: 'center', minWidth: 120, minHeight: MIN_TOUCH_TARGET + 2 },
    changeableOffer: { paddingHorizontal: spacing.sm, borderRadius: radii.field, backgroundColor: colors.inset }
}));
