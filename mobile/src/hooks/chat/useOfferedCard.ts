import { chatRoutes, type CardReference } from '@kho-zin/contract';
import { useEffect } from 'react';
import type { AppParamList } from '../../navigation/types';
import { updateDraft } from '../../stores/chatDraftStore';
import { useApiMutation } from '../useApiMutation';

function getCardReference({ sku, orderId, diagramId, calloutNo }: AppParamList['ChatThread']): CardReference | null {
    if (orderId) return { type: 'order', orderId };
    if (diagramId && calloutNo) return { type: 'diagram', diagramId, calloutNo };
    return sku ? { type: 'product', sku } : null;
}

/** Attaches the product, order or callout from which the thread was opened to the draft, where it can be removed. */
export function useOfferedCard(
    conversationId: string,
    { sku, orderId, diagramId, calloutNo }: AppParamList['ChatThread']
): void {
    const { mutate: previewCard } = useApiMutation(chatRoutes.previewChatCard, {
        onSuccess: (card) => updateDraft(conversationId, { card })
    });
    useEffect(() => {
        const card = getCardReference({ sku, orderId, diagramId, calloutNo });
        if (card) previewCard({ params: { id: conversationId }, body: { card } });
    }, [calloutNo, conversationId, diagramId, orderId, previewCard, sku]);
}
