import {
    formatModelYears,
    listModelYears,
    savedBikeInputSchema,
    type ModelCode,
    type SavedBike
} from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBikeActions } from '../../hooks/useBikeActions';
import { useForm } from '../../hooks/useForm';
import { usePrimaryBike } from '../../hooks/useSavedBikes';
import { showToast } from '../../stores/toastStore';
import { createUuid } from '../../utils/createUuid';
import { SwitchField, TextField } from '../form';
import { BottomSheet, Button, ChipRow, FilterChip, Row, Stack, Text } from '../ui';
import { BikeImage } from '../vehicle';

const formSchema = savedBikeInputSchema.omit({ modelCode: true });

/** A saved bike, or just the model of a new one. */
export type EditedBike = Partial<SavedBike> & { model: ModelCode };

/** Open while mounted. */
export function BikeFormSheet({ bike, onClose }: { bike: EditedBike; onClose: () => void }): ReactNode {
    const { t } = useTranslation('diagrams');
    const { saveBike } = useBikeActions();
    const primaryBike = usePrimaryBike();
    const [id] = useState(() => bike.id ?? createUuid());
    const { model, nickname = '', year = null, isPrimary = false } = bike;
    const form = useForm({
        schema: formSchema,
        initialValues: { nickname, year, isPrimary },
        onSubmit: async (values) => {
            await saveBike({ id, model, ...values });
            onClose();
            showToast({ tone: 'success', message: t('bikes.saved') });
        }
    });

    return (
        <BottomSheet
            isOpen
            onClose={onClose}
            title={t('bikes.details')}
            hasUnsavedChanges={form.hasUnsavedChanges}
            footer={<Button label={t('bikes.save')} isBusy={form.isSubmitting} onPress={form.submitForm} />}
        >
            <Row gap="md">
                <BikeImage {...model} width={104} />
                <Stack flex>
                    <Text variant="heading">{model.name}</Text>
                    <Text variant="small" color="secondary">
                        {t('modelCaption', { years: formatModelYears(model), code: model.code })}
                    </Text>
                </Stack>
            </Row>
            <TextField
                form={form}
                name="nickname"
                label={t('bikes.nickname')}
                placeholder={t('bikes.nicknamePlaceholder')}
                enterKeyHint="done"
            />
            <Stack gap="xs">
                <Text variant="label" color="secondary">
                    {t('bikes.year')}
                </Text>
                <ChipRow>
                    {[null, ...listModelYears([model], new Date().getFullYear())].map((option) => (
                        <FilterChip
                            key={String(option)}
                            role="radio"
                            label={option === null ? t('bikes.unknownYear') : String(option)}
                            isSelected={option === form.values.year}
                            onPress={() => void form.setFieldValue('year', option)}
                        />
                    ))}
                </ChipRow>
            </Stack>
            {primaryBike && primaryBike.id !== id && (
                <SwitchField
                    form={form}
                    name="isPrimary"
                    icon="star-outline"
                    title={t('bikes.primary')}
                    subtitle={t('bikes.primaryHint')}
                />
            )}
        </BottomSheet>
    );
}
