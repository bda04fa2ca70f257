import { formatPhoneNumber, platformSettingsSchema, settingsRoutes, type PlatformSettings } from '@kho-zin/contract';
import { useApiMutation, useSchemaForm, type SchemaForm } from '../../hooks';

type SettingsValues = Omit<PlatformSettings, 'hotline'> & { hotline: string };

export function useSettingsForm(settings: PlatformSettings): SchemaForm<SettingsValues> {
    const update = useApiMutation(settingsRoutes.updateSettings, {
        invalidates: [settingsRoutes.getSettings],
        successMessage: 'Đã lưu cài đặt'
    });
    const form: SchemaForm<SettingsValues> = useSchemaForm({
        schema: platformSettingsSchema,
        initialValues: { ...settings, hotline: formatPhoneNumber(settings.hotline ?? '') },
        toInput: (values) => ({ ...values, hotline: values.hotline.trim() || null }),
        // Only edited settings are sent, so a concurrent change to another setting is not overwritten.
        onSubmit: (output) => {
            const editedEntries = Object.entries(output).filter(([name]) => form.isDirty(name));
            return update.mutateAsync({ body: Object.fromEntries(editedEntries) });
        }
    });
    return form;
}
