import type { z } from 'zod';
import { hasErrorCode } from '../utils/ApiError';
import { useAppNavigation } from './useAppNavigation';
import { useDiscardGuard } from './useDiscardGuard';
import { useForm, type Form } from './useForm';

interface VersionedFormOptions<Values, Output> {
    schema: z.ZodType<Output>;
    initialValues: Values;
    saveValues: (output: Output) => Promise<unknown>;
    fetchCurrentValues: () => Promise<Values>;
}

/**
 * A form that saves a versioned record and closes its screen. After a version conflict it keeps the edited fields and
 * takes the others, and the version, from the current record.
 */
export function useVersionedForm<Values extends { version: number }, Output>({
    saveValues,
    fetchCurrentValues,
    ...formOptions
}: VersionedFormOptions<Values, Output>): Form<Values> {
    const navigation = useAppNavigation();

    async function mergeCurrentValues(): Promise<void> {
        const currentValues = await fetchCurrentValues();
        const edits = Object.entries(form.values).filter(
            ([name, value]) => value !== form.initialValues[name as keyof Values]
        );
        form.resetForm({ values: currentValues });
        await form.setValues({ ...currentValues, ...Object.fromEntries(edits) });
    }

    const form = useForm<Values, Output>({
        ...formOptions,
        onSubmit: async (output) => {
            try {
                await saveValues(output);
            } catch (error) {
                if (hasErrorCode(error, 'stale_version')) await mergeCurrentValues();
                throw error;
            }
            navigation.goBack();
        }
    });
    useDiscardGuard(form.hasUnsavedChanges);
    return form;
}
