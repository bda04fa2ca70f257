import { formatNumber, MAX_MESSAGE_LENGTH, palette, radii, type Conversation } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateConversation } from '../../../hooks/chat/useConversationChanges';
import { useAnnounceTyping } from '../../../hooks/chat/useTyping';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { createStyles } from '../../../hooks/useTheme';
import { updateDraft, useDraft } from '../../../stores/chatDraftStore';
import { sendDraft } from '../../../stores/chatOutboxStore';
import { Icon, IconButton, Notice, Row, Text, Touchable } from '../../ui';
import { AttachmentSheet } from './AttachmentSheet';
import { DraftAttachments } from './DraftAttachments';
import { MessageInput } from './MessageInput';
import { BuyerQuickReplies, StaffQuickReplies } from './QuickReplies';

function BlockedNotice({ conversation: { id, isBlocked } }: { conversation: Conversation }): ReactNode {
    const { t } = useTranslation('chat');
    const updateConversation = useUpdateConversation(id);
    const unblockAction = { label: t('block.undo'), onPress: () => updateConversation({ isBlocked: false }) };
    return (
        <Notice
            tone="neutral"
            icon="ban-outline"
            message={t(isBlocked ? 'block.byViewer' : 'block.byPeer')}
            action={isBlocked ? unblockAction : undefined}
        />
    );
}

function SendButton({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }): ReactNode {
    const { t } = useTranslation('chat');
    const styles = useStyles();
    return (
        <Touchable
            aria-label={t('composer.send')}
            disabled={isDisabled}
            onPress={onPress}
            style={[styles.sendButton, isDisabled && styles.disabledButton]}
        >
            <Icon name="send" size={20} color={isDisabled ? 'muted' : 'onBrand'} />
        </Touchable>
    );
}

export function Composer({ conversation }: { conversation: Conversation }): ReactNode {
    const styles = useStyles();
    const { t } = useTranslation('chat');
    const { id } = conversation;
    const { text, photos, card } = useDraft(id);
    const isOnline = useIsOnline();
    const announceTyping = useAnnounceTyping(id);
    const [isAttaching, setIsAttaching] = useState(false);
    const excessLength = text.trim().normalize('NFC').length - MAX_MESSAGE_LENGTH;
    const hasPartAttached = card ? card.type !== 'order' : photos.length > 0;

    function changeText(newText: string): void {
        updateDraft(id, { text: newText });
        if (newText !== '') announceTyping();
    }

    if (conversation.isBlocked || conversation.isBlockedByPeer) return <BlockedNotice conversation={conversation} />;
    return (
        <>
            <DraftAttachments conversationId={id} />
            {conversation.side === 'staff' ? (
                <StaffQuickReplies conversation={conversation} />
            ) : (
                <BuyerQuickReplies conversation={conversation} hasPartAttached={hasPartAttached} />
            )}
            {excessLength > 0 && (
                <Text role="alert" variant="caption" color="danger">
                    {t('composer.tooLong', {
                        limit: formatNumber(MAX_MESSAGE_LENGTH),
                        excess: formatNumber(excessLength)
                    })}
                </Text>
            )}
            <Row align="flex-end">
                <IconButton
                    icon="image-outline"
                    label={t('composer.attach')}
                    variant="tonal"
                    tone="neutral"
                    size={44}
                    onPress={() => setIsAttaching(true)}
                    style={styles.attachButton}
                />
                <MessageInput text={text} onChangeText={changeText} />
                <SendButton isDisabled={!isOnline || excessLength > 0} onPress={() => sendDraft(id)} />
            </Row>
            {isAttaching && <AttachmentSheet conversation={conversation} onClose={() => setIsAttaching(false)} />}
        </>
    );
}

const useStyles = createStyles(({ colors }) => ({
    attachButton: { marginBottom: 2 },
    sendButton: {
        width: 48,
        height: 48,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: palette.green
    },
    disabledButton: { backgroundColor: colors.border }
}));
