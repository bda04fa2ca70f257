import { chatRoutes } from '@kho-zin/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationRow } from '../../components/chat/ConversationRow';
import { HeaderActions } from '../../components/layout/HeaderActions';
import { SignInPrompt } from '../../components/layout/SignInPrompt';
import { EmptyState, IconButton, PagedList, Row, Screen, SearchField, Stack, TabHeader } from '../../components/ui';
import { useOnlineStoreIds } from '../../hooks/chat/useOnlineStoreIds';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/types';

function ConversationList({ q, onAskStore }: { q: string; onAskStore: () => void }): ReactNode {
    const { t } = useTranslation('chat');
    const conversations = usePagedQuery(
        chatRoutes.listConversations,
        { query: { q } },
        { placeholderData: keepPreviousData }
    );
    const onlineStoreIds = useOnlineStoreIds();
    return (
        <PagedList
            query={conversations}
            padding="none"
            gap="none"
            hasDividers
            getKey={(conversation) => conversation.id}
            renderItem={(conversation) => (
                <ConversationRow conversation={conversation} isOnline={onlineStoreIds.includes(conversation.storeId)} />
            )}
            empty={
                <EmptyState
                    icon={q ? 'search-outline' : 'chatbubbles-outline'}
                    title={t(q ? 'list.noMatchTitle' : 'list.emptyTitle')}
                    message={t(q ? 'list.noMatchMessage' : 'thread.intro')}
                    action={{ label: t('stores.title'), onPress: onAskStore }}
                />
            }
        />
    );
}

export function ConversationsScreen({ navigation }: ScreenProps<'Conversations'>): ReactNode {
    const { t } = useTranslation('chat');
    const user = useCurrentUser();
    const [searchText, setSearchText] = useState('');
    const q = useDebouncedValue(searchText.trim());
    const askStore = (): void => navigation.navigate('ChatThread', {});
    const header = (
        <TabHeader title={t('title')} right={<HeaderActions />}>
            {user && (
                <Row>
                    <Stack flex>
                        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('stores.search')} />
                    </Stack>
                    <IconButton
                        icon="create-outline"
                        label={t('list.newChat')}
                        variant="tonal"
                        shape="square"
                        size={44}
                        onPress={askStore}
                    />
                </Row>
            )}
        </TabHeader>
    );
    return (
        <Screen header={header} isScrollable={false}>
            {user ? (
                <ConversationList q={q} onAskStore={askStore} />
            ) : (
                <SignInPrompt icon="chatbubbles-outline" title={t('list.guestTitle')} message={t('thread.intro')} />
            )}
        </Screen>
    );
}
