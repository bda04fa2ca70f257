import { chatRoutes, MAX_PAGE_SIZE, spacing, type Conversation } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssignConversation } from '../../../hooks/chat/useConversationChanges';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { createStyles } from '../../../hooks/useTheme';
import { useSessionStore } from '../../../stores/sessionStore';
import { BottomSheet, Button, ChoiceCard, Icon, ListSkeleton, QueryView, Row, Text } from '../../ui';
import type { ThreadSheetProps } from '../sheetProps';

function AssigneeSheet({
    conversation: { assignee },
    onClose,
    onSelect
}: ThreadSheetProps & { onSelect: (assigneeId: string | null) => void }): ReactNode {
    const { t } = useTranslation('chat');
    const userId = useSessionStore((state) => state.userId);
    const members = useApiQuery(chatRoutes.listChatAssignees, { query: { limit: MAX_PAGE_SIZE } });

    function selectAssignee(assigneeId: string | null): void {
        onClose();
        onSelect(assigneeId);
    }

    return (
        <BottomSheet
            isOpen
            onClose={onClose}
            title={t('assignment.handOverTitle')}
            subtitle={t('assignment.handOverHint')}
            footer={
                <Button
                    label={t('assignment.release')}
                    variant="tonal"
                    size="medium"
                    onPress={() => selectAssignee(null)}
                />
            }
        >
            <QueryView query={members} skeleton={<ListSkeleton count={2} />}>
                {({ items }) =>
                    items.map(({ id, displayName }) => (
                        <ChoiceCard
                            key={id}
                            icon="person-outline"
                            title={displayName}
                            subtitle={id === userId ? t('list.you') : undefined}
                            isSelected={id === assignee?.id}
                            onPress={() => selectAssignee(id)}
                        />
                    ))
                }
            </QueryView>
        </BottomSheet>
    );
}

export function AssignmentBar({ conversation }: { conversation: Conversation }): ReactNode {
    const { t } = useTranslation('chat');
    const styles = useStyles();
    const userId = useSessionStore((state) => state.userId);
    const { assignTo, isAssigning } = useAssignConversation(conversation);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const { assignee } = conversation;

    if (!assignee) {
        return (
            <Row style={[styles.bar, styles.unassignedBar]}>
                <Icon name="people-outline" size={18} color="gold" />
                <Text variant="label" color="gold" flex>
                    {t('assignment.unassigned')}
                </Text>
                <Button
                    label={t('assignment.claim')}
                    size="small"
                    isBusy={isAssigning}
                    onPress={() => assignTo(userId)}
                />
            </Row>
        );
    }
    return (
        <Row style={styles.bar}>
            <Icon name="person-circle-outline" size={18} color="secondary" />
            <Text variant="label" color="secondary" numberOfLines={2} flex>
                {assignee.id === userId
                    ? t('assignment.mine')
                    : t('assignment.assignedTo', { name: assignee.displayName })}
            </Text>
            <Button
                label={t('assignment.handOver')}
                variant="tonal"
                size="small"
                isBusy={isAssigning}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <AssigneeSheet conversation={conversation} onClose={() => setIsSheetOpen(false)} onSelect={assignTo} />
            )}
        </Row>
    );
}

const useStyles = createStyles(({ colors }) => ({
    bar: { paddingHorizontal: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
    unassignedBar: { backgroundColor: colors.goldWash }
}));
