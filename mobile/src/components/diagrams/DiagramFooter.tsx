import { formatMoney, MIN_TOUCH_TARGET, radii, spacing, type DiagramDetail } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAddToCart } from '../../hooks/useAddToCart';
import type { PartChecklist } from '../../hooks/useDiagramSelection';
import { createStyles } from '../../hooks/useTheme';
import { Button, Icon, Row, Stack, Text, Touchable } from '../ui';

interface AdjacentGroupProps {
    direction: 'previous' | 'next';
    group: DiagramDetail['next'];
    onOpen: (diagramId: string) => void;
}

function AdjacentGroup({ direction, group, onOpen }: AdjacentGroupProps): ReactNode {
    const { t } = useTranslation('diagrams');
    const styles = useStyles();
    if (!group) return <View style={styles.adjacentGroup} />;
    const align = direction === 'next' ? 'right' : 'left';
    return (
        <Touchable onPress={() => onOpen(group.id)} style={styles.adjacentGroup}>
            {direction === 'previous' && <Icon name="chevron-back" color="brand" />}
            <Stack flex>
                <Text variant="caption" color="muted" align={align}>
                    {t(`viewer.${direction}`)}
                </Text>
                <Text variant="caption" weight="bold" align={align} numberOfLines={1}>
                    {group.group}
                </Text>
            </Stack>
            {direction === 'next' && <Icon name="chevron-forward" color="brand" />}
        </Touchable>
    );
}

interface GroupPagerProps {
    diagram: DiagramDetail;
    onOpenGroup: (diagramId: string) => void;
    onOpenAll: () => void;
}

export function GroupPager({ diagram, onOpenGroup, onOpenAll }: GroupPagerProps): ReactNode {
    const { t } = useTranslation('diagrams');
    const styles = useStyles();
    const { position, groupCount } = diagram;
    return (
        <Row style={styles.bar}>
            <AdjacentGroup direction="previous" group={diagram.previous} onOpen={onOpenGroup} />
            <Touchable
                aria-label={t('viewer.allGroups', { position, total: groupCount })}
                onPress={onOpenAll}
                style={styles.positionTarget}
            >
                <View style={styles.position}>
                    <Text variant="caption" weight="semibold" color="secondary">
                        {position}/{groupCount}
                    </Text>
                </View>
            </Touchable>
            <AdjacentGroup direction="next" group={diagram.next} onOpen={onOpenGroup} />
        </Row>
    );
}

export function ChecklistFooter({
    checklist: { lines },
    onAdded
}: {
    checklist: PartChecklist;
    onAdded: () => void;
}): ReactNode {
    const { t } = useTranslation('diagrams');
    const styles = useStyles();
    const addToCart = useAddToCart();
    const total = lines.reduce((sum, { product, qty }) => sum + product.price * Math.min(qty, product.stock), 0);
    return (
        <View style={styles.bar}>
            <Button
                size="medium"
                icon={lines.length > 0 ? 'cart-outline' : undefined}
                label={
                    lines.length > 0
                        ? t('rows.addSelected', { count: lines.length, total: formatMoney(total) })
                        : t('rows.selectHint')
                }
                isDisabled={lines.length === 0}
                onPress={() => addToCart(lines, { onAdded })}
            />
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    bar: {
        paddingVertical: spacing.xs,
        paddingHorizontal: spacing.md,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.page
    },
    adjacentGroup: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        minHeight: MIN_TOUCH_TARGET
    },
    positionTarget: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
    position: {
        paddingVertical: 3,
        paddingHorizontal: 10,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface
    }
}));
