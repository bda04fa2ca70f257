import type { Conversation } from '@kho-zin/contract';

/** A thread's sheets are open while they are mounted, so they load nothing before that. */
export interface ThreadSheetProps {
    conversation: Conversation;
    onClose: () => void;
}
