import { reasonBodySchema } from '@kho-zin/contract';
import { Button, Group, Text, Textarea } from '@mantine/core';
import { modals } from '@mantine/modals';
import type { ReactElement, ReactNode } from 'react';
import { useSchemaForm } from '../../hooks';
import { Form } from '../form/Form';
import { DialogActions } from './DialogActions';

interface ReasonOptions {
    title: string;
    message?: ReactNode;
    label?: string;
    /** Common reasons that fill the field in one click. */
    suggestions?: string[];
    confirmLabel: string;
    isDestructive?: boolean;
    /** The dialog awaits the result, and stays open with the error and the typed reason if it rejects. */
    onConfirm: (reason: string) => unknown;
}

function ReasonForm({
    message,
    label = 'Lý do',
    suggestions,
    confirmLabel,
    isDestructive,
    onConfirm,
    onClose
}: ReasonOptions & { onClose: () => void }): ReactElement {
    const form = useSchemaForm({
        schema: reasonBodySchema,
        initialValues: { reason: '' },
        onSubmit: async ({ reason }) => {
            await onConfirm(reason);
            onClose();
        }
    });
    return (
        <Form
            form={form}
            footer={
                <DialogActions
                    confirmLabel={confirmLabel}
                    isDestructive={isDestructive}
                    isPending={form.submitting}
                    onCancel={onClose}
                />
            }
        >
            {message && <Text component="div">{message}</Text>}
            <Textarea label={label} autosize minRows={3} data-autofocus {...form.getInputProps('reason')} />
            {suggestions && (
                <Group gap="xs">
                    {suggestions.map((suggestion) => (
                        <Button
                            key={suggestion}
                            size="xs"
                            variant="light"
                            color="gray"
                            onClick={() => form.setFieldValue('reason', suggestion)}
                        >
                            {suggestion}
                        </Button>
                    ))}
                </Group>
            )}
        </Form>
    );
}

export function askForReason(options: ReasonOptions): void {
    const modalId: string = modals.open({
        title: options.title,
        size: 520,
        // A stray click or key press must not discard the typed reason.
        closeOnClickOutside: false,
        closeOnEscape: false,
        children: <ReasonForm {...options} onClose={() => modals.close(modalId)} />
    });
}
