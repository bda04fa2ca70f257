import { Stack } from '@mantine/core';
import type { ReactElement, ReactNode, SyntheticEvent } from 'react';
import { useUnsavedChangesGuard } from '../../hooks';
import type { FormSubmission } from '../../hooks/useSchemaForm';
import { ErrorAlert } from './ErrorAlert';

interface FormProps {
    form: FormSubmission;
    /** Buttons below the fields and the error. */
    footer?: ReactNode;
    children: ReactNode;
}

/** Stacks the fields of a `useSchemaForm` form, shows a failed save and guards unsaved input. */
export function Form({ form, footer, children }: FormProps): ReactElement {
    useUnsavedChangesGuard(form.isDirty() && !form.submitting);

    function handleSubmit(event: SyntheticEvent<HTMLFormElement>): void {
        event.preventDefault();
        // React events bubble through portals, so a modal's form would also submit the page's form.
        event.stopPropagation();
        if (!form.submitting) form.submit(event);
    }

    return (
        <form onSubmit={handleSubmit} noValidate>
            <Stack>
                {children}
                <ErrorAlert error={form.submitError} />
                {footer}
            </Stack>
        </form>
    );
}
