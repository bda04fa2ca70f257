import { formatIssue, isErrorCode, type ErrorCode } from '@kho-zin/contract';
import { useForm, type FormErrors, type UseFormReturnType } from '@mantine/form';
import { useEffect, useEffectEvent, useState, type SyntheticEvent } from 'react';
import type { z } from 'zod';
import { ApiError, getErrorText, hasErrorCode } from '../services/api-error';
import { mergeEdits } from '../services/merge-edits';

interface SchemaFormOptions<Schema extends z.ZodType, Values> {
    schema: Schema;
    /** Derived from the record on every render, with its `version` if it has one. Must be deterministic. */
    initialValues: Values;
    /** Maps field values to the schema's input where they differ, such as an empty string to null. */
    toInput?: (values: Values) => unknown;
    /** The field under which a server error is shown. Other errors become `submitError`. */
    errorFields?: Partial<Record<ErrorCode, string>>;
    onSubmit: (output: z.output<Schema>) => unknown;
}

/** The part of a form that does not depend on its fields. */
export interface FormSubmission {
    submit: (event?: SyntheticEvent<HTMLFormElement>) => void;
    submitError: unknown;
    submitting: boolean;
    isDirty: () => boolean;
}

export type SchemaForm<Values> = UseFormReturnType<Values> & Pick<FormSubmission, 'submit' | 'submitError'>;

function getFieldErrors(schema: z.ZodType, input: unknown): FormErrors {
    const errors: FormErrors = {};
    for (const issue of schema.safeParse(input).error?.issues ?? []) {
        errors[issue.path.join('.')] ??= formatIssue(issue, 'vi');
    }
    return errors;
}

/**
 * Loads `latestValues` into the unedited fields while the form is pristine or after a conflict. At other times the
 * form keeps the version that the admin started from, so that the server can detect a stale edit.
 */
function useLatestValues<Values>(form: UseFormReturnType<Values>, latestValues: Values, hasConflict: boolean): void {
    const shouldMerge =
        (hasConflict || !form.isDirty()) && JSON.stringify(latestValues) !== JSON.stringify(form.getInitialValues());
    const mergeLatestValues = useEffectEvent(() => {
        const mergedValues = mergeEdits(form.getInitialValues(), form.getValues(), latestValues);
        form.setValues(mergedValues);
        form.setInitialValues(latestValues);
    });
    useEffect(() => {
        if (shouldMerge) mergeLatestValues();
    });
}

/** A controlled Mantine form that is validated by a contract schema and submits the parsed output. */
export function useSchemaForm<Schema extends z.ZodType, Values extends object>({
    schema,
    initialValues,
    toInput = (values) => values,
    errorFields = {},
    onSubmit
}: SchemaFormOptions<Schema, Values>): SchemaForm<Values> {
    const [submitError, setSubmitError] = useState<unknown>(null);
    const form = useForm<Values>({ initialValues, validate: (values) => getFieldErrors(schema, toInput(values)) });
    useLatestValues(form, initialValues, hasErrorCode(submitError, 'stale_version'));

    async function submitValues(values: Values): Promise<void> {
        setSubmitError(null);
        try {
            await onSubmit(schema.parse(toInput(values)));
            form.setInitialValues(values);
        } catch (error) {
            const field = error instanceof ApiError && isErrorCode(error.code) && errorFields[error.code];
            if (field) form.setFieldError(field, getErrorText(error));
            else setSubmitError(error);
        }
    }

    function revealFirstError(errors: FormErrors): void {
        const invalidInput = Object.keys(errors)
            .map((path) => form.getInputNode(path))
            .find(Boolean);
        invalidInput?.focus();
        // An issue that belongs to no input, such as a rule across fields, would otherwise be invisible.
        setSubmitError(invalidInput ? null : Object.values(errors)[0]);
    }

    return { ...form, submitError, submit: form.onSubmit(submitValues, revealFirstError) };
}
