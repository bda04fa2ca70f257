import { radii, spacing, type ChatMessage, type Conversation } from '@kho-zin/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { shadows } from '../../../constants/theme';
import { useOlderMessages } from '../../../hooks/chat/useMessages';
import { useReadReceipt } from '../../../hooks/chat/useReadReceipt';
import { useThreadRows } from '../../../hooks/chat/useThreadRows';
import { useThreadScroll } from '../../../hooks/chat/useThreadScroll';
import type { ThreadRow } from '../../../utils/chatMessages';
import { Button, IconButton, Spinner, Stack } from '../../ui';
import { OutgoingMessage } from './OutgoingMessage';
import { StoredMessage } from './StoredMessage';
import { ThreadIntro } from './ThreadIntro';
import { DaySeparator, UnreadDivider } from './ThreadMarkers';

function renderRow(row: ThreadRow, { side, store, peerReadSeq }: Conversation): ReactElement {
    switch (row.type) {
        case 'day':
            return <DaySeparator createdAt={row.createdAt} />;
        case 'unread':
            return <UnreadDivider />;
        case 'pending':
            return <OutgoingMessage message={row.message} viewerSide={side} />;
        case 'message':
            return (
                <StoredMessage
                    message={row.message}
                    viewerSide={side}
                    storeName={store.name}
                    isRead={row.message.seq <= peerReadSeq}
                />
            );
    }
}

/** Mounted while the user reads older messages. Its badge counts those that arrive meanwhile. */
function LatestButton({ lastSeq, onPress }: { lastSeq: number; onPress: () => void }): ReactNode {
    const { t } = useTranslation('chat');
    const [initialSeq] = useState(lastSeq);
    return (
        <IconButton
            icon="chevron-down"
            label={t('thread.scrollToLatest')}
            variant="tonal"
            size={44}
            badgeCount={lastSeq - initialSeq}
            onPress={onPress}
            style={styles.latestButton}
        />
    );
}

export function MessageList({
    conversation,
    messages
}: {
    conversation: Conversation;
    messages: ChatMessage[];
}): ReactNode {
    const { t } = useTranslation('chat');
    const rows = useThreadRows(conversation, messages);
    const { listProps, isNearLatest, scrollToLatest } = useThreadScroll(rows);
    const olderMessages = useOlderMessages(conversation.id);
    const firstSeq = messages[0]?.seq ?? 1;
    useReadReceipt(conversation, messages);

    function loadOlderMessages(): void {
        if (firstSeq > 1 && !olderMessages.isPending) olderMessages.mutate(firstSeq);
    }

    const olderMessagesState = (
        <Stack padding="md" align="center">
            {olderMessages.isPending ? (
                <Spinner />
            ) : (
                <Button label={t('thread.loadOlder')} variant="tonal" size="small" onPress={loadOlderMessages} />
            )}
        </Stack>
    );
    return (
        <>
            <FlatList
                {...listProps}
                inverted
                testID="chat-messages"
                data={rows}
                renderItem={({ item }) => <View style={styles.row}>{renderRow(item, conversation)}</View>}
                ListFooterComponent={firstSeq > 1 ? olderMessagesState : <ThreadIntro conversation={conversation} />}
                ListFooterComponentStyle={styles.start}
                onEndReached={olderMessages.isError ? undefined : loadOlderMessages}
                onEndReachedThreshold={1}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            />
            {!isNearLatest && <LatestButton lastSeq={conversation.lastSeq} onPress={scrollToLatest} />}
        </>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingVertical: 7 },
    start: { flexGrow: 1, justifyContent: 'center' },
    row: { paddingHorizontal: spacing.lg, paddingVertical: 5 },
    latestButton: {
        position: 'absolute',
        right: spacing.lg,
        bottom: spacing.md,
        borderRadius: radii.pill,
        boxShadow: shadows.floating
    }
});
