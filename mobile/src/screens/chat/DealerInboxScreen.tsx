import { chatRoutes, INBOX_FILTERS, spacing, type InboxFilter } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConversationRow } from '../../components/chat/ConversationRow';
import { SavedRepliesSheet } from '../../components/chat/staff/SavedRepliesSheet';
import { DealerHeader } from '../../components/layout/DealerHeader';
import { ChipTabs, EmptyState, IconButton, PagedList, Row, Screen, SearchField, Stack } from '../../components/ui';
import { useNeedsReplyCount } from '../../hooks/chat/useChatCounts';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { createStyles } from '../../hooks/useTheme';

const EMPTY_ICONS = {
    needsReply: 'checkmark-done-outline',
    mine: 'person-outline',
    all: 'chatbubbles-outline'
} as const;

function InboxList({ filter, q, onShowAll }: { filter: InboxFilter; q: string; onShowAll: () => void }): ReactNode {
    const { t } = useTranslation('chat');
    const conversations = usePagedQuery(chatRoutes.listInbox, { query: { filter, q } });
    return (
        <PagedList
            query={conversations}
            padding="none"
            gap="none"
            hasDividers
            getKey={(conversation) => conversation.id}
            renderItem={(conversation) => <ConversationRow conversation={conversation} />}
            empty={
                <EmptyState
                    icon={q ? 'search-outline' : EMPTY_ICONS[filter]}
                    title={t(q ? 'list.noMatchTitle' : `inbox.empty.${filter}.title`)}
                    message={t(q ? 'list.noMatchMessage' : `inbox.empty.${filter}.message`)}
                    action={filter === 'all' ? undefined : { label: t('inbox.showAll'), onPress: onShowAll }}
                />
            }
        />
    );
}

export function DealerInboxScreen(): ReactNode {
    const { t } = useTranslation('chat');
    const styles = useStyles();
    const needsReplyCount = useNeedsReplyCount();
    const [filter, setFilter] = useState<InboxFilter>('needsReply');
    const [searchText, setSearchText] = useState('');
    const [isEditingReplies, setIsEditingReplies] = useState(false);
    const q = useDebouncedValue(searchText.trim());
    const tabs = INBOX_FILTERS.map((value) => ({
        value,
        label: t(`inbox.filters.${value}`),
        count: value === 'needsReply' ? needsReplyCount : 0
    }));
    const header = (
        <DealerHeader>
            <Row>
                <Stack flex>
                    <SearchField
                        variant="surface"
                        value={searchText}
                        onChangeText={setSearchText}
                        placeholder={t('inbox.search')}
                    />
                </Stack>
                <IconButton
                    icon="flash-outline"
                    label={t('savedReplies.title')}
                    variant="onBrand"
                    shape="square"
                    size={46}
                    onPress={() => setIsEditingReplies(true)}
                />
            </Row>
        </DealerHeader>
    );
    return (
        <Screen header={header} isScrollable={false}>
            <View style={styles.filters}>
                <ChipTabs tabs={tabs} value={filter} onChange={setFilter} />
            </View>
            <InboxList key={filter} filter={filter} q={q} onShowAll={() => setFilter('all')} />
            {isEditingReplies && <SavedRepliesSheet onClose={() => setIsEditingReplies(false)} />}
        </Screen>
    );
}

const useStyles = createStyles(({ colors }) => ({
    filters: {
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderBottomWidth: 1,
        borderBottomColor: colors.border
    }
}));
