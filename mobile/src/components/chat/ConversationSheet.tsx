import { chatRoutes, REPORTED_MESSAGE_COUNT } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateConversation } from '../../hooks/chat/useConversationChanges';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { confirmAction } from '../../stores/dialogStore';
import { getPeer } from '../../utils/chatPeer';
import { ReasonSheet } from '../form';
import { BottomSheet, MenuCard, MenuRow, SwitchRow } from '../ui';
import type { ThreadSheetProps } from './sheetProps';

const REPORT_REASONS = ['spam', 'fraud', 'counterfeit', 'abuse'] as const;

function ReportSheet({ conversation: { id }, onClose }: ThreadSheetProps): ReactNode {
    const { t } = useTranslation('chat');
    const report = useApiMutation(chatRoutes.reportConversation, {
        successMessage: t('report.sent'),
        silentErrors: 'all'
    });
    return (
        <ReasonSheet
            isOpen
            onClose={onClose}
            title={t('report.title')}
            subtitle={t('report.disclosure', { count: REPORTED_MESSAGE_COUNT })}
            submitLabel={t('report.submit')}
            presets={REPORT_REASONS.map((reason) => t(`report.reasons.${reason}`))}
            onSubmit={(reason) => report.mutateAsync({ params: { id }, body: { reason } })}
        />
    );
}

function StoreRows({ conversation: { storeId, store }, onClose }: ThreadSheetProps): ReactNode {
    const { t } = useTranslation('chat');
    const navigation = useAppNavigation();

    function openStore(): void {
        onClose();
        navigation.push('Store', { storeId });
    }

    return (
        <MenuCard>
            {store.openingHours ? (
                <MenuRow
                    icon="time-outline"
                    tone="gold"
                    title={t('options.openingHours')}
                    subtitle={store.openingHours}
                />
            ) : null}
            <MenuRow icon="storefront-outline" title={t('options.viewStore')} onPress={openStore} />
        </MenuCard>
    );
}

export function ConversationSheet({ conversation, onClose }: ThreadSheetProps): ReactNode {
    const { t } = useTranslation('chat');
    const updateConversation = useUpdateConversation(conversation.id);
    const [isReporting, setIsReporting] = useState(false);
    const { side, isMuted, isBlocked, needsReply } = conversation;
    const { name } = getPeer(conversation);

    async function toggleBlock(): Promise<void> {
        const question = {
            title: t('block.title', { name }),
            message: t('block.message'),
            confirmLabel: t('block.confirm')
        };
        if (!isBlocked && !(await confirmAction({ ...question, isDestructive: true }))) return;
        updateConversation({ isBlocked: !isBlocked });
        onClose();
    }

    return (
        <BottomSheet isOpen onClose={onClose} title={name}>
            {side === 'buyer' && <StoreRows conversation={conversation} onClose={onClose} />}
            <MenuCard>
                {side === 'staff' && (
                    <SwitchRow
                        icon="arrow-undo-outline"
                        title={t('inbox.filters.needsReply')}
                        subtitle={t('options.needsReplyHint')}
                        value={needsReply}
                        onChange={(value) => updateConversation({ needsReply: value })}
                    />
                )}
                <SwitchRow
                    icon="notifications-off-outline"
                    tone="neutral"
                    title={t('options.mute')}
                    subtitle={t('options.muteHint')}
                    value={isMuted}
                    onChange={(value) => updateConversation({ isMuted: value })}
                />
            </MenuCard>
            <MenuCard>
                <MenuRow
                    icon="ban-outline"
                    tone="red"
                    title={t(isBlocked ? 'block.undo' : 'block.action')}
                    onPress={toggleBlock}
                />
                <MenuRow
                    icon="flag-outline"
                    tone="red"
                    title={t('report.title')}
                    onPress={() => setIsReporting(true)}
                />
            </MenuCard>
            {isReporting && <ReportSheet conversation={conversation} onClose={() => setIsReporting(false)} />}
        </BottomSheet>
    );
}
