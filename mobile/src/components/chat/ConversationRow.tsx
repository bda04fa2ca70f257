import { MESSAGE_KIND_LABELS, radii, spacing, type Conversation } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLanguage } from '../../hooks/useLanguage';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { createStyles } from '../../hooks/useTheme';
import { useDraft } from '../../stores/chatDraftStore';
import { useChatOutboxStore } from '../../stores/chatOutboxStore';
import { useSessionStore } from '../../stores/sessionStore';
import { getPeer } from '../../utils/chatPeer';
import { Avatar, Badge, Chip, Icon, Row, Stack, Text, Touchable, VerifiedName } from '../ui';

/** An unsent message or a draft takes the place of the last message. */
function Preview({ conversation: { id, side, lastMessage, unreadCount } }: { conversation: Conversation }): ReactNode {
    const { t } = useTranslation('chat');
    const language = useLanguage();
    const userId = useSessionStore((state) => state.userId);
    const draftText = useDraft(id).text.trim();
    const hasFailedMessage = useChatOutboxStore(({ messages }) =>
        messages.some(({ conversationId, status }) => conversationId === id && status !== 'sending')
    );
    const isUnread = unreadCount > 0;
    const lineProps = { variant: 'small', numberOfLines: 1, flex: true } as const;

    if (hasFailedMessage)
        return (
            <Text {...lineProps} color="danger">
                {t('list.failedMessage')}
            </Text>
        );
    if (draftText && !isUnread)
        return (
            <Text {...lineProps} color="brand">
                {t('list.draft', { text: draftText })}
            </Text>
        );
    if (!lastMessage) return null;

    const senderName = lastMessage.senderId === userId ? t('list.you') : lastMessage.senderName;
    const text = lastMessage.text || MESSAGE_KIND_LABELS[lastMessage.kind][language];
    return (
        <Text {...lineProps} color={isUnread ? 'primary' : 'muted'} weight={isUnread ? 'semibold' : undefined}>
            {lastMessage.side === side && senderName ? `${senderName}: ${text}` : text}
        </Text>
    );
}

function StaffTags({ conversation: { buyer, needsReply, assignee } }: { conversation: Conversation }): ReactNode {
    const { t } = useTranslation('chat');
    const userId = useSessionStore((state) => state.userId);
    return (
        <Row wrap gap="xs">
            {needsReply && <Chip tone="brand" label={t('inbox.filters.needsReply')} />}
            {buyer.tier !== 'RETAIL' && <Chip tone="gold" label={buyer.tier} />}
            {assignee && <Chip tone="blue" label={assignee.id === userId ? t('list.you') : assignee.displayName} />}
        </Row>
    );
}

export function ConversationRow({
    conversation,
    isOnline = false
}: {
    conversation: Conversation;
    isOnline?: boolean;
}): ReactNode {
    const { t } = useTranslation('chat');
    const styles = useStyles();
    const navigation = useAppNavigation();
    const formatRelativeTime = useRelativeTime();
    const { id, side, lastMessage, unreadCount, isMuted } = conversation;
    const { name, imageUrl, isVerified } = getPeer(conversation);
    return (
        <Touchable
            testID="conversation-row"
            onPress={() => navigation.navigate('ChatThread', { conversationId: id })}
            style={styles.row}
        >
            <View>
                <Avatar name={name} imageUrl={imageUrl} size={52} />
                {isOnline && <View role="img" aria-label={t('thread.online')} style={styles.onlineDot} />}
            </View>
            <Stack flex gap="xs">
                <Row>
                    <Stack flex>
                        <VerifiedName name={name} isVerified={isVerified} variant="heading" numberOfLines={1} />
                    </Stack>
                    {lastMessage && (
                        <Text variant="caption" color={unreadCount > 0 ? 'brand' : 'muted'}>
                            {formatRelativeTime(lastMessage.createdAt)}
                        </Text>
                    )}
                </Row>
                <Row>
                    <Preview conversation={conversation} />
                    {isMuted && (
                        <View role="img" aria-label={t('list.muted')}>
                            <Icon name="notifications-off-outline" size={16} color="muted" />
                        </View>
                    )}
                    {unreadCount > 0 && (
                        <View role="img" aria-label={t('list.unreadCount', { count: unreadCount })}>
                            <Badge count={unreadCount} />
                        </View>
                    )}
                </Row>
                {side === 'staff' && <StaffTags conversation={conversation} />}
            </Stack>
        </Touchable>
    );
}

const useStyles = createStyles(({ colors, tones }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        backgroundColor: colors.surface
    },
    onlineDot: {
        position: 'absolute',
        right: 0,
        bottom: 0,
        width: 15,
        height: 15,
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: colors.surface,
        backgroundColor: tones.green.hue
    }
}));
