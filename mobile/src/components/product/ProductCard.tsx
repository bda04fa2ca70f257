import { MIN_TOUCH_TARGET, type ProductSummary } from '@kho-zin/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, Row, Stack, Text, VerifiedName } from '../ui';
import { AddButton } from './AddButton';
import { PriceText } from './PriceText';
import { ProductImage } from './ProductImage';
import { StockLabel } from './StockLabel';

const NARROW_WINDOW_WIDTH = 360;

interface ProductCardProps {
    product: ProductSummary;
    /** The callbacks receive the product, so that one stable function serves every row. */
    onPress: (product: ProductSummary) => void;
    onAdd?: (product: ProductSummary) => void;
    /** Chips above the name, such as "fits your bike". */
    tags?: ReactNode;
}

export const ProductCard = memo(function ProductCard({ product, onPress, onAdd, tags }: ProductCardProps): ReactNode {
    const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
    return (
        <Card
            testID="product-card"
            padding="md"
            onPress={() => onPress(product)}
            footer={
                onAdd && (
                    <AddButton
                        productName={product.name}
                        isDisabled={product.stock <= 0}
                        onPress={() => onAdd(product)}
                        style={styles.addButton}
                    />
                )
            }
        >
            <Row gap="md">
                <ProductImage imageUrl={product.imageUrl} size={isNarrow ? 56 : 88} />
                <Stack flex>
                    {tags ? (
                        <Row wrap gap="xs" style={styles.tags}>
                            {tags}
                        </Row>
                    ) : null}
                    <Text variant="subheading" numberOfLines={2}>
                        {product.name}
                    </Text>
                    <Row wrap justify="space-between" style={styles.partRow}>
                        <Text variant="caption" weight="medium" color="secondary">
                            {product.partNo}
                        </Text>
                        <StockLabel stock={product.stock} />
                    </Row>
                    <Stack justify="space-between" style={onAdd && styles.besideAddButton}>
                        <VerifiedName name={product.storeName} variant="caption" color="muted" />
                        <PriceText price={product.price} retailPrice={product.retailPrice} />
                    </Stack>
                </Stack>
            </Row>
        </Card>
    );
});

const styles = StyleSheet.create({
    tags: { marginBottom: 2 },
    partRow: { rowGap: 0, marginVertical: 2 },
    besideAddButton: { minHeight: MIN_TOUCH_TARGET, paddingRight: MIN_TOUCH_TARGET },
    addButton: { position: 'absolute', right: 10, bottom: 10 }
});
