import type { Conversation, SavedReply } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSavedReplies } from '../../../hooks/chat/useSavedReplies';
import { appendToDraft } from '../../../stores/chatDraftStore';
import { ChipRow, FilterChip } from '../../ui';
import { SavedRepliesSheet } from '../staff/SavedRepliesSheet';
import { ProductPickerSheet } from './ProductPickerSheet';

const OPENING_QUESTIONS = ['inStock', 'fits', 'genuine'] as const;
const FOLLOW_UPS = ['delivery', 'vat', 'thanks'] as const;
const MAX_SAVED_REPLY_CHIPS = 6;
const MAX_CHIP_WORDS = 5;

/** Asks about a part at the start of a conversation or when one is attached, and about the sale afterwards. */
export function BuyerQuickReplies({
    conversation,
    hasPartAttached
}: {
    conversation: Conversation;
    hasPartAttached: boolean;
}): ReactNode {
    const { t } = useTranslation('chat');
    const replyKeys = conversation.lastSeq === 0 || hasPartAttached ? OPENING_QUESTIONS : FOLLOW_UPS;
    return (
        <ChipRow>
            {replyKeys.map((key) => (
                <FilterChip
                    key={key}
                    label={t(`quickReplies.${key}`)}
                    onPress={() => appendToDraft(conversation.id, t(`quickReplies.${key}`))}
                />
            ))}
        </ChipRow>
    );
}

function shortenReply(text: string): string {
    const words = text.split(/\s+/);
    return words.length > MAX_CHIP_WORDS ? `${words.slice(0, MAX_CHIP_WORDS).join(' ')}…` : words.join(' ');
}

export function StaffQuickReplies({ conversation }: { conversation: Conversation }): ReactNode {
    const { t } = useTranslation('chat');
    const { items: replies } = useSavedReplies();
    const [openSheet, setOpenSheet] = useState<'products' | 'replies'>();
    const closeSheet = (): void => setOpenSheet(undefined);

    function insertReply({ text }: SavedReply): void {
        appendToDraft(conversation.id, text);
        closeSheet();
    }

    return (
        <>
            <ChipRow>
                <FilterChip icon="cube-outline" label={t('products.title')} onPress={() => setOpenSheet('products')} />
                <FilterChip
                    icon="flash-outline"
                    label={t('savedReplies.title')}
                    onPress={() => setOpenSheet('replies')}
                />
                {replies.slice(0, MAX_SAVED_REPLY_CHIPS).map((reply) => (
                    <FilterChip key={reply.id} label={shortenReply(reply.text)} onPress={() => insertReply(reply)} />
                ))}
            </ChipRow>
            {openSheet === 'products' && <ProductPickerSheet conversation={conversation} onClose={closeSheet} />}
            {openSheet === 'replies' && <SavedRepliesSheet onClose={closeSheet} onSelect={insertReply} />}
        </>
    );
}
