import { radii, spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../../hooks/useTheme';
import { BareInput, Text } from '../../ui';

const MAX_VISIBLE_LINES = 5;

/** An invisible copy of the text sizes the box, so it grows by whole lines at any font scale and then scrolls. */
export function MessageInput({
    text,
    onChangeText
}: {
    text: string;
    onChangeText: (text: string) => void;
}): ReactNode {
    const { t } = useTranslation('chat');
    const styles = useStyles();
    return (
        <View style={styles.box}>
            <View aria-hidden style={[styles.padding, styles.sizer]}>
                <Text numberOfLines={MAX_VISIBLE_LINES} style={styles.font}>{`${text} `}</Text>
            </View>
            <BareInput
                multiline
                aria-label={t('composer.label')}
                placeholder={t('composer.placeholder')}
                value={text}
                onChangeText={onChangeText}
                style={[styles.padding, styles.font, styles.input]}
            />
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    box: {
        flex: 1,
        marginVertical: 1,
        overflow: 'hidden',
        borderRadius: radii.leadCard,
        backgroundColor: colors.inset
    },
    padding: { paddingHorizontal: spacing.lg, paddingVertical: 13 },
    font: { fontSize: 14, lineHeight: 20 },
    sizer: { opacity: 0 },
    input: { ...StyleSheet.absoluteFill, verticalAlign: 'top' }
}));
