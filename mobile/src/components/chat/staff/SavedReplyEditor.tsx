import { chatRoutes, savedReplyInputSchema, type SavedReply } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useForm } from '../../../hooks/useForm';
import { confirmAction } from '../../../stores/dialogStore';
import { TextField } from '../../form';
import { BottomSheet, Button, Row } from '../../ui';

const invalidates = [chatRoutes.listSavedReplies];

/** Without an `id` it adds a reply. */
export function SavedReplyEditor({
    reply: { id, text = '' },
    onClose
}: {
    reply: Partial<SavedReply>;
    onClose: () => void;
}): ReactNode {
    const { t } = useTranslation('chat');
    const createReply = useApiMutation(chatRoutes.createSavedReply, { invalidates, silentErrors: 'all' });
    const updateReply = useApiMutation(chatRoutes.updateSavedReply, { invalidates, silentErrors: 'all' });
    const deleteReply = useApiMutation(chatRoutes.deleteSavedReply, { invalidates, onSuccess: onClose });
    const form = useForm({
        schema: savedReplyInputSchema,
        initialValues: { text },
        onSubmit: async (body) => {
            await (id ? updateReply.mutateAsync({ params: { id }, body }) : createReply.mutateAsync({ body }));
            onClose();
        }
    });

    async function confirmDeletion(replyId: string): Promise<void> {
        const question = {
            title: t('savedReplies.deleteTitle'),
            message: t('savedReplies.deleteMessage'),
            confirmLabel: t('savedReplies.delete')
        };
        if (await confirmAction({ ...question, isDestructive: true })) deleteReply.mutate({ params: { id: replyId } });
    }

    const footer = (
        <Row>
            {id && (
                <Button
                    label={t('savedReplies.delete')}
                    variant="tonal"
                    tone="red"
                    isBusy={deleteReply.isPending}
                    onPress={() => void confirmDeletion(id)}
                />
            )}
            <Button flex label={t('savedReplies.save')} isBusy={form.isSubmitting} onPress={form.submitForm} />
        </Row>
    );
    return (
        <BottomSheet
            isOpen
            onClose={onClose}
            title={t(id ? 'savedReplies.editTitle' : 'savedReplies.add')}
            hasUnsavedChanges={form.hasUnsavedChanges}
            footer={footer}
        >
            <TextField form={form} name="text" label={t('savedReplies.text')} multiline />
        </BottomSheet>
    );
}
