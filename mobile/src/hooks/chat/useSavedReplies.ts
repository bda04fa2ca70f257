import { chatRoutes, MAX_SAVED_REPLIES, type Page, type SavedReply } from '@kho-zin/contract';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';

export function useSavedReplies(): PagedQueryResult<Page<SavedReply>> {
    return usePagedQuery(chatRoutes.listSavedReplies, { query: { limit: MAX_SAVED_REPLIES } });
}
