import { palette, radii, spacing, type ChatCard, type ChatSide } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCopyText } from '../../../hooks/useCopyText';
import { createStyles } from '../../../hooks/useTheme';
import { Icon, Row, Text } from '../../ui';
import { MessageCard } from '../cards/MessageCard';

const DELIVERY_ICONS = {
    sending: 'time-outline',
    failed: 'alert-circle',
    sent: 'checkmark',
    read: 'checkmark-done'
} as const;

function MessageText({ text, isOwnSide }: { text: string; isOwnSide: boolean }): ReactNode {
    const { t } = useTranslation('chat');
    const styles = useStyles();
    const copyText = useCopyText();
    return (
        <Pressable
            accessibilityActions={[{ name: 'longpress', label: t('thread.copy') }]}
            onAccessibilityAction={() => void copyText(text)}
            onLongPress={() => void copyText(text)}
            style={({ pressed }) => pressed && styles.pressedText}
        >
            <Text color={isOwnSide ? 'onBrand' : 'primary'} style={styles.text}>
                {text}
            </Text>
        </Pressable>
    );
}

interface BubbleProps {
    viewerSide: ChatSide;
    /** Set for the messages of the viewer's side, which are drawn on the right. */
    delivery?: keyof typeof DELIVERY_ICONS;
    senderName?: string;
    photos?: ReactNode;
    text: string;
    card: ChatCard | null;
    /** Shown in place of a card that no longer exists. */
    note?: string;
    timeText: string;
}

export function Bubble({
    viewerSide,
    delivery,
    senderName,
    photos,
    text,
    card,
    note,
    timeText
}: BubbleProps): ReactNode {
    const { t } = useTranslation('chat');
    const styles = useStyles();
    const isOwnSide = delivery !== undefined;
    const captionColor = isOwnSide ? 'onBrandMuted' : 'muted';
    return (
        <View
            testID="chat-message"
            style={[
                styles.bubble,
                isOwnSide ? styles.own : styles.peer,
                !!photos && styles.withPhotos,
                card && styles.withCard
            ]}
        >
            {photos ? <View style={styles.photos}>{photos}</View> : null}
            <View style={[styles.content, !!photos && styles.caption]}>
                {senderName ? (
                    <Text variant="caption" weight="bold" color={isOwnSide ? 'goldOnBrand' : 'brand'} numberOfLines={1}>
                        {senderName}
                    </Text>
                ) : null}
                {text ? <MessageText text={text} isOwnSide={isOwnSide} /> : null}
                {card && (
                    <View style={styles.card}>
                        <MessageCard card={card} viewerSide={viewerSide} />
                    </View>
                )}
                {note ? (
                    <Text variant="small" color={captionColor}>
                        {note}
                    </Text>
                ) : null}
                <Row gap="xs" justify="flex-end">
                    <Text variant="caption" color={captionColor}>
                        {timeText}
                    </Text>
                    {delivery && (
                        <View accessible role="img" aria-label={t(`delivery.${delivery}`)}>
                            <Icon
                                name={DELIVERY_ICONS[delivery]}
                                size={16}
                                color={delivery === 'read' ? 'goldOnBrand' : captionColor}
                            />
                        </View>
                    )}
                </Row>
            </View>
        </View>
    );
}

const useStyles = createStyles(({ colors }) => ({
    bubble: { maxWidth: '82%', borderRadius: radii.card },
    own: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs, backgroundColor: palette.brand },
    peer: {
        alignSelf: 'flex-start',
        borderBottomLeftRadius: spacing.xs,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    withPhotos: { width: 258 },
    withCard: { width: 286, maxWidth: '94%' },
    photos: { padding: spacing.xs, paddingBottom: 0 },
    content: { gap: 2, paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: 6 },
    caption: { paddingTop: 6, paddingBottom: 3 },
    card: { marginTop: spacing.xs, marginBottom: 2 },
    text: { lineHeight: 20 },
    pressedText: { opacity: 0.7 }
}));
