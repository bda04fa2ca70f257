import { formatIssue, type Language } from '@kho-zin/contract';
import { getIn, setIn, useFormik, type FormikErrors, type FormikProps, type FormikValues } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { showToast } from '../stores/toastStore';
import { ApiError, type ApiErrorCode } from '../utils/ApiError';
import { useErrorText } from './useErrorText';
import { useLanguage } from './useLanguage';

/** The dotted paths in `Values` whose value is assignable to `Value`. */
export type FieldName<Values, Value = string | number | boolean | null> = {
    [Key in keyof Values & string]: Values[Key] extends Value | undefined
        ? Key
        : Values[Key] extends readonly unknown[]
          ? never
          : Values[Key] extends object
            ? `${Key}.${FieldName<Values[Key], Value>}`
            : never;
}[keyof Values & string];

export interface Form<Values> extends FormikProps<Values> {
    /** False while submitting, so that `onSubmit` can navigate away past `useDiscardGuard`. */
    hasUnsavedChanges: boolean;
}

interface FormOptions<Values, Output> {
    schema: z.ZodType<Output>;
    initialValues: Values;
    /** Receives the parsed output. When it rejects, the error is shown and the values stay. */
    onSubmit: (output: Output) => unknown;
    /** API errors to show under a field instead of in a toast. */
    errorFields?: Partial<Record<ApiErrorCode, FieldName<NoInfer<Values>>>>;
}

/** Key of an issue that belongs to no field. It still has to block the submission. */
const ROOT_ERROR_KEY = 'root';

function collectErrors<Values>(issues: z.core.$ZodIssue[], language: Language): FormikErrors<Values> {
    // Right to left, so that the first issue of each field is the one that remains.
    return issues.reduceRight<FormikErrors<Values>>(
        (errors, issue) => setIn(errors, issue.path.join('.') || ROOT_ERROR_KEY, formatIssue(issue, language)),
        {}
    );
}

export function useForm<Values extends FormikValues, Output>({
    schema,
    initialValues,
    onSubmit,
    errorFields
}: FormOptions<Values, Output>): Form<Values> {
    const { t } = useTranslation('ui');
    const language = useLanguage();
    const getErrorText = useErrorText();
    const [savedValues, setSavedValues] = useState<Values>();

    const validateValues = (values: Values): FormikErrors<Values> =>
        collectErrors(schema.safeParse(values).error?.issues ?? [], language);

    const formik = useFormik<Values>({
        initialValues,
        validate: validateValues,
        // Every change validates; validating again on blur would clear an error that the server reported.
        validateOnBlur: false,
        onSubmit: async (values, { setFieldError }) => {
            try {
                await onSubmit(schema.parse(values));
                setSavedValues(values);
            } catch (error) {
                const fieldName = error instanceof ApiError ? errorFields?.[error.code] : undefined;
                if (fieldName) setFieldError(fieldName, getErrorText(error));
                else showToast({ message: getErrorText(error), tone: 'error' });
            }
        }
    });

    async function submitForm(): Promise<void> {
        if (formik.isSubmitting) return;
        const errors = validateValues(formik.values);
        // The invalid field may be scrolled out of view.
        if (Object.keys(errors).length > 0)
            showToast({ message: getIn(errors, ROOT_ERROR_KEY, t('form.invalid')), tone: 'error' });
        await formik.submitForm();
    }

    return {
        ...formik,
        submitForm,
        hasUnsavedChanges: formik.dirty && !formik.isSubmitting && formik.values !== savedValues
    };
}

export interface FieldBinding<Values, Value> {
    form: Form<Values>;
    name: FieldName<NoInfer<Values>, Value>;
}

interface BoundField<Value> {
    value: Value;
    /** Set once the field was left or the form was submitted. */
    error: string | undefined;
    onChange: (value: Value) => void;
    onBlur: () => void;
}

export function bindField<Values, Value>(form: Form<Values>, name: string): BoundField<Value> {
    const { value, error, touched } = form.getFieldMeta<Value>(name);
    return {
        value,
        error: touched || form.submitCount > 0 ? error : undefined,
        onChange: (nextValue) => void form.setFieldValue(name, nextValue),
        // Passing through an empty field is not a mistake yet.
        onBlur: () => void form.setFieldTouched(name, touched || (value !== '' && value !== null))
    };
}
