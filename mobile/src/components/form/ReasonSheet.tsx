import { reasonBodySchema } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useForm } from '../../hooks/useForm';
import { BottomSheet, Button, FilterChip, Row, type SheetProps } from '../ui';
import { TextField } from './TextField';

interface ReasonSheetProps extends SheetProps {
    title: string;
    subtitle?: string;
    submitLabel: string;
    /** Common reasons; tapping one fills the field. */
    presets?: readonly string[];
    isDestructive?: boolean;
    /** The sheet closes when this resolves. When it rejects, the error is shown and the reason stays. */
    onSubmit: (reason: string) => Promise<unknown>;
}

function OpenReasonSheet({
    submitLabel,
    presets = [],
    isDestructive = true,
    onSubmit,
    ...sheetProps
}: ReasonSheetProps): ReactNode {
    const { t } = useTranslation('ui');
    const form = useForm({
        schema: reasonBodySchema,
        initialValues: { reason: '' },
        onSubmit: async ({ reason }) => {
            await onSubmit(reason);
            sheetProps.onClose();
        }
    });
    return (
        <BottomSheet
            {...sheetProps}
            hasUnsavedChanges={form.hasUnsavedChanges && !presets.includes(form.values.reason)}
            footer={
                <Button
                    label={submitLabel}
                    variant={isDestructive ? 'danger' : 'primary'}
                    isBusy={form.isSubmitting}
                    onPress={form.submitForm}
                />
            }
        >
            {presets.length > 0 && (
                <Row wrap role="radiogroup" style={styles.presets}>
                    {presets.map((preset) => (
                        <FilterChip
                            key={preset}
                            role="radio"
                            label={preset}
                            isSelected={preset === form.values.reason}
                            onPress={() => void form.setFieldValue('reason', preset)}
                        />
                    ))}
                </Row>
            )}
            <TextField form={form} name="reason" label={t('form.reason')} multiline />
        </BottomSheet>
    );
}

export function ReasonSheet(props: ReasonSheetProps): ReactNode {
    return props.isOpen ? <OpenReasonSheet {...props} /> : null;
}

const styles = StyleSheet.create({ presets: { rowGap: 0 } });
