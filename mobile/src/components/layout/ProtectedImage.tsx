import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useProtectedImage } from '../../hooks/useProtectedImage';
import { createStyles } from '../../hooks/useTheme';
import { Icon, Spinner } from '../ui';

interface ProtectedImageProps {
    /** Server-relative URL of an image that needs the bearer token. */
    url: string;
    /** The accessible name. */
    label: string;
    contentFit?: ImageContentFit;
    /** Must give the image its size. */
    style: StyleProp<ViewStyle>;
}

export function ProtectedImage({ url, label, contentFit = 'cover', style }: ProtectedImageProps): ReactNode {
    const styles = useStyles();
    const { data: uri, isPending } = useProtectedImage(url);

    if (uri === undefined) {
        return (
            <View accessible role="img" aria-label={label} aria-busy={isPending} style={[styles.placeholder, style]}>
                {isPending ? <Spinner color="muted" /> : <Icon name="image-outline" size={24} color="muted" />}
            </View>
        );
    }
    return (
        <View style={[styles.frame, style]}>
            <Image
                accessible
                accessibilityLabel={label}
                source={{ uri }}
                contentFit={contentFit}
                // The disk cache would outlive sign-out.
                cachePolicy="none"
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    frame: { overflow: 'hidden' },
    placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.inset }
}));
