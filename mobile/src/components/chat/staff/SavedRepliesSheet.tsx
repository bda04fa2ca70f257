import type { SavedReply } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedReplies } from '../../../hooks/chat/useSavedReplies';
import { BottomSheet, Button, Card, EmptyState, IconButton, PagedList, Row, Stack, Text } from '../../ui';
import { SavedReplyEditor } from './SavedReplyEditor';

interface SavedRepliesSheetProps {
    onClose: () => void;
    /** Without it, a tap on a reply edits it. */
    onSelect?: (reply: SavedReply) => void;
}

export function SavedRepliesSheet({ onClose, onSelect }: SavedRepliesSheetProps): ReactNode {
    const { t } = useTranslation('chat');
    const replies = useSavedReplies();
    const [editedReply, setEditedReply] = useState<Partial<SavedReply>>();
    const selectReply = onSelect ?? setEditedReply;
    return (
        <BottomSheet
            isOpen
            onClose={onClose}
            title={t('savedReplies.title')}
            subtitle={t('savedReplies.hint')}
            isScrollable={false}
            footer={<Button label={t('savedReplies.add')} icon="add" onPress={() => setEditedReply({})} />}
        >
            <PagedList
                query={replies}
                gap="sm"
                getKey={(reply) => reply.id}
                renderItem={(reply) => (
                    <Row gap="xs">
                        <Stack flex>
                            <Card variant="inset" padding="md" onPress={() => selectReply(reply)}>
                                <Text>{reply.text}</Text>
                            </Card>
                        </Stack>
                        <IconButton
                            icon="create-outline"
                            label={t('savedReplies.edit', { text: reply.text })}
                            color="brand"
                            size={36}
                            onPress={() => setEditedReply(reply)}
                        />
                    </Row>
                )}
                empty={
                    <EmptyState
                        icon="flash-outline"
                        title={t('savedReplies.emptyTitle')}
                        message={t('savedReplies.emptyMessage')}
                    />
                }
            />
            {editedReply && <SavedReplyEditor reply={editedReply} onClose={() => setEditedReply(undefined)} />}
        </BottomSheet>
    );
}
