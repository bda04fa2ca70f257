import { avatarColors, palette } from '@kho-zin/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { fonts } from '../../constants/theme';
import { useServerImage } from '../../hooks/useServerImage';
import { getInitials, pickByName } from '../../utils/names';

interface AvatarProps {
    name: string;
    /** Server-relative. Without it, or when it fails to load, the initials of `name` are shown. */
    imageUrl?: string | null;
    size?: number;
}

export function Avatar({ name, imageUrl = null, size = 44 }: AvatarProps): ReactNode {
    const imageProps = useServerImage(imageUrl, 'thumbnail');
    return (
        <View aria-hidden>
            {imageProps ? (
                <Image {...imageProps} style={[styles.image, { width: size, height: size, borderRadius: size / 2 }]} />
            ) : (
                <PaperAvatar.Text
                    label={getInitials(name)}
                    size={size}
                    color={palette.white}
                    maxFontSizeMultiplier={1}
                    style={{ backgroundColor: pickByName(avatarColors, name) }}
                    labelStyle={{ fontFamily: fonts.bold, fontSize: Math.max(12, size * 0.36), lineHeight: size }}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({ image: { backgroundColor: palette.artBackground } });
