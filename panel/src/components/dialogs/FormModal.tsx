import { Modal, type ModalProps } from '@mantine/core';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { FormSubmission } from '../../hooks/useSchemaForm';
import { Form } from '../form/Form';
import { DialogActions } from './DialogActions';
import { DiscardChangesModal } from './DiscardChangesModal';

interface FormModalProps {
    title: string;
    form: FormSubmission;
    submitLabel?: string;
    isDestructive?: boolean;
    size?: ModalProps['size'];
    onClose: () => void;
    children: ReactNode;
}

/** Mantine returns the focus when `opened` turns false, but not when an open modal unmounts. */
function useFocusReturnOnUnmount(): void {
    const [opener] = useState(document.activeElement);
    useEffect(
        () => () => {
            if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
        },
        [opener]
    );
}

/** A form in a dialog that is open while it is mounted. Closing it with unsaved input asks first. */
export function FormModal({
    title,
    form,
    submitLabel = 'Lưu',
    isDestructive,
    size = 'lg',
    onClose,
    children
}: FormModalProps): ReactElement {
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
    useFocusReturnOnUnmount();

    function requestClose(): void {
        if (form.submitting) return;
        if (form.isDirty()) setIsConfirmingDiscard(true);
        else onClose();
    }

    return (
        <>
            <Modal opened title={title} size={size} closeOnEscape={!isConfirmingDiscard} onClose={requestClose}>
                <Form
                    form={form}
                    footer={
                        <DialogActions
                            confirmLabel={submitLabel}
                            isDestructive={isDestructive}
                            isPending={form.submitting}
                            onCancel={requestClose}
                        />
                    }
                >
                    {children}
                </Form>
            </Modal>
            {isConfirmingDiscard && (
                <DiscardChangesModal isOpen onKeep={() => setIsConfirmingDiscard(false)} onDiscard={onClose} />
            )}
        </>
    );
}
