import { chatRoutes, type Conversation } from '@kho-zin/contract';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '../../components/chat/composer/Composer';
import { MessageList } from '../../components/chat/messages/MessageList';
import { ThreadSkeleton } from '../../components/chat/messages/ThreadMarkers';
import { ThreadHeader } from '../../components/chat/ThreadHeader';
import { ErrorState, QueryView, Screen, ScreenHeader } from '../../components/ui';
import { useCacheConversation } from '../../hooks/chat/useConversationChanges';
import { useMessages } from '../../hooks/chat/useMessages';
import { useOfferedCard } from '../../hooks/chat/useOfferedCard';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AppParamList, ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../utils/ApiError';
import { StorePicker } from './StorePicker';

function ThreadPlaceholder({ error, onRetry }: { error: Error | null; onRetry: () => void }): ReactNode {
    const { t } = useTranslation('chat');
    return (
        <Screen header={<ScreenHeader title={t('title')} />} isScrollable={false}>
            {error ? <ErrorState error={error} onRetry={onRetry} /> : <ThreadSkeleton />}
        </Screen>
    );
}

function Thread({ conversation }: { conversation: Conversation }): ReactNode {
    const messagesQuery = useMessages(conversation);
    return (
        <Screen
            header={<ThreadHeader conversation={conversation} />}
            footer={<Composer conversation={conversation} />}
            isScrollable={false}
        >
            <QueryView query={messagesQuery} skeleton={<ThreadSkeleton />}>
                {(messages) => <MessageList conversation={conversation} messages={messages} />}
            </QueryView>
        </Screen>
    );
}

function ThreadLoader({ id, params }: { id: string; params: AppParamList['ChatThread'] }): ReactNode {
    const { data, error, refetch } = useApiQuery(chatRoutes.getConversation, { params: { id } }, { staleTime: 0 });
    useOfferedCard(id, params);
    if (data && !hasErrorCode(error, 'forbidden', 'not_found')) return <Thread conversation={data} />;
    return <ThreadPlaceholder error={error} onRetry={refetch} />;
}

function ConversationOpener({
    storeId,
    onOpen
}: {
    storeId: string;
    onOpen: (conversationId: string) => void;
}): ReactNode {
    const { mutate, error } = useApiMutation(chatRoutes.openConversation, {
        silentErrors: 'all',
        onSuccess: useCacheConversation()
    });
    const openConversation = (): void => mutate({ body: { storeId } }, { onSuccess: ({ id }) => onOpen(id) });
    const openOnMount = useEffectEvent(openConversation);
    useEffect(() => openOnMount(), [storeId]);
    return <ThreadPlaceholder error={error} onRetry={openConversation} />;
}

/** Narrows its params step by step: from nothing to a store, and from the store to the conversation. */
export function ChatThreadScreen({ route: { params = {} }, navigation }: ScreenProps<'ChatThread'>): ReactNode {
    if (params.conversationId)
        return <ThreadLoader key={params.conversationId} id={params.conversationId} params={params} />;
    if (params.storeId) {
        return (
            <ConversationOpener
                storeId={params.storeId}
                onOpen={(conversationId) => navigation.setParams({ conversationId })}
            />
        );
    }
    return <StorePicker onSelect={(storeId) => navigation.setParams({ storeId })} />;
}
