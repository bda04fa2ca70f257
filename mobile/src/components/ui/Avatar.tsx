import { avatarColors, palette } from '@kho-zin/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerImage } from '../../hooks/useServerImage';
import { getInitials, pickByName } from '../../utils/names';
import { Text } from './Text';

interface AvatarProps {
    name: string;
    /** Server-relative. Without it, or when it fails to load, the initials of `name` are shown. */
    imageUrl?: string | null;
    size?: number;
}

export function Avatar({ name, imageUrl = null, size = 44 }: AvatarProps): ReactNode {
    const imageProps = useServerImage(imageUrl, 'thumbnail');
    const shape = { width: size, height: size, borderRadius: size / 2 };
    return (
        <View aria-hidden>
            {imageProps ? (
                <Image {...imageProps} style={[styles.image, shape]} />
            ) : (
                <View style={[shape, { backgroundColor: pickByName(avatarColors, name) }]}>
                    <Text
                        weight="bold"
                        color="onBrand"
                        align="center"
                        numberOfLines={1}
                        allowFontScaling={false}
                        style={{ fontSize: Math.max(12, size * 0.36), lineHeight: size }}
                    >
                        {getInitials(name)}
                    </Text>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ image: { backgroundColor: palette.artBackground } });
