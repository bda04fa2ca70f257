import { sumAmounts, type OrderListProblem } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResolvedLine } from '../../hooks/business/useOrderListChoices';
import { useAddToCart } from '../../hooks/useAddToCart';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { TotalBar } from '../cart/TotalBar';
import { Icon, Row, Text } from '../ui';

interface PreviewFooterProps {
    resolvedLines: ResolvedLine[];
    problems: OrderListProblem[];
    /** Receives, as rows of an order list, what could not be put in the cart. */
    onAdded?: (remainingRows: string[]) => void;
}

export function PreviewFooter({ resolvedLines, problems, onAdded }: PreviewFooterProps): ReactNode {
    const { t } = useTranslation('business');
    const navigation = useAppNavigation();
    const addToCart = useAddToCart();
    const cartLines = resolvedLines.flatMap(({ listing, qty }) =>
        listing && qty > 0 ? { product: listing, qty } : []
    );
    const storeCount = new Set(cartLines.map(({ product }) => product.storeId)).size;
    const remainingRows = [
        ...problems.map((problem) => problem.text),
        ...resolvedLines.filter(({ listing }) => !listing).map(({ line }) => `${line.code} x ${line.qty}`)
    ];

    function openCart(): void {
        onAdded?.(remainingRows);
        navigation.replace('Cart');
    }

    return (
        <>
            {remainingRows.length > 0 && (
                <Row>
                    <Icon name="warning" size={15} color="warning" />
                    <Text flex variant="caption" weight="semibold" color="warning">
                        {t('preview.omitted', { count: remainingRows.length })}
                    </Text>
                </Row>
            )}
            <TotalBar
                label={`${t('preview.partCount', { count: cartLines.length })} · ${t('preview.storeCount', { count: storeCount })}`}
                amount={sumAmounts(cartLines.map(({ product, qty }) => product.price * qty))}
                button={{
                    label: t('preview.addToCart'),
                    isDisabled: cartLines.length === 0,
                    onPress: () => addToCart(cartLines, { isSilent: true, onAdded: openCart })
                }}
            />
        </>
    );
}
