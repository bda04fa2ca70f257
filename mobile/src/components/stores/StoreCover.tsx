import { gradients, spacing } from '@kho-zin/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServerImage } from '../../hooks/useServerImage';
import { Gradient, Icon, Row } from '../ui';

/** The store's cover photo, or the brand gradient when it has none. */
export function StoreCover({ coverUrl }: { coverUrl: string | null }): ReactNode {
    const imageProps = useServerImage(coverUrl, 'original');
    return (
        <Gradient colors={gradients.brand} style={styles.cover}>
            {imageProps ? (
                <Image {...imageProps} contentFit="cover" style={StyleSheet.absoluteFill} />
            ) : (
                <Row gap="none" align="flex-start" style={styles.pattern}>
                    <Icon name="cog-outline" size={84} color="onBrand" />
                    <Icon name="cog-outline" size={168} color="onBrand" />
                </Row>
            )}
        </Gradient>
    );
}

const styles = StyleSheet.create({
    cover: { width: '100%', aspectRatio: 8 / 3, overflow: 'hidden' },
    pattern: { position: 'absolute', top: -spacing.sm, right: -spacing.xl, opacity: 0.14 }
});
