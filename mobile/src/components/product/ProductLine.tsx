import { MIN_TOUCH_TARGET } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { Row, Stack, Text, Touchable } from '../ui';
import { ProductImage } from './ProductImage';

interface ProductLineProps {
    imageUrl: string | null;
    name: string;
    caption?: string;
    imageSize?: number;
    nameVariant?: 'subheading' | 'label';
    /** Outside the pressable area, so it may hold buttons. */
    right?: ReactNode;
    onPress?: () => void;
    /** Further lines under the caption. */
    children?: ReactNode;
}

export function ProductLine({
    imageUrl,
    name,
    caption,
    imageSize = MIN_TOUCH_TARGET,
    nameVariant = 'subheading',
    right,
    onPress,
    children
}: ProductLineProps): ReactNode {
    const content = (
        <Row gap="md">
            <ProductImage imageUrl={imageUrl} size={imageSize} />
            <Stack flex>
                <Text variant={nameVariant} weight="semibold" numberOfLines={2}>
                    {name}
                </Text>
                {caption ? (
                    <Text variant="caption" color="muted">
                        {caption}
                    </Text>
                ) : null}
                {children}
            </Stack>
        </Row>
    );
    return (
        <Row>
            <Stack flex>{onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}</Stack>
            {right}
        </Row>
    );
}
