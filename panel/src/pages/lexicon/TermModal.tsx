import { matchesQuery, MAX_SEARCH_TERM_TARGETS, searchRoutes, type SearchTermType } from '@kho-zin/contract';
import { MultiSelect, SegmentedControl, Select, TextInput, type OptionsFilter } from '@mantine/core';
import type { ReactElement } from 'react';
import { FormModal } from '../../components';
import { useApiMutation, useApiQuery, useSchemaForm } from '../../hooks';
import { TERM_TYPES } from './term-types';

const TYPE_OPTIONS = Object.entries(TERM_TYPES).map(([value, { label }]) => ({ value, label }));

const filterIgnoringAccents: OptionsFilter = ({ options, search }) =>
    options.filter((option) => 'label' in option && matchesQuery(option.label, search));

export function TermModal({ phrase = '', onClose }: { phrase?: string; onClose: () => void }): ReactElement {
    const targets = useApiQuery(searchRoutes.listSearchTargets, {}).data;
    const create = useApiMutation(searchRoutes.createSearchTerm, {
        invalidates: [searchRoutes.listSearchTerms, searchRoutes.listSearchMisses, searchRoutes.searchProducts],
        successMessage: 'Đã thêm vào từ điển',
        onSuccess: onClose
    });
    const form = useSchemaForm({
        schema: searchRoutes.createSearchTerm.body,
        initialValues: { phrase, type: 'part' as SearchTermType, targets: [] as string[] },
        errorFields: { search_term_exists: 'phrase', search_term_invalid: 'phrase' },
        onSubmit: (body) => create.mutateAsync({ body })
    });
    const { type } = form.values;
    const targetProps = {
        label: TERM_TYPES[type].targetLabel,
        data: (type === 'model' ? targets?.modelLines : targets?.kinds)?.map(({ id, label }) => ({ value: id, label })),
        searchable: true,
        filter: filterIgnoringAccents,
        nothingFoundMessage: 'Không có mục nào khớp',
        ...form.getInputProps('targets')
    };

    return (
        <FormModal title="Thêm vào từ điển" submitLabel="Thêm" form={form} onClose={onClose}>
            <SegmentedControl
                fullWidth
                aria-label="Loại từ"
                data={TYPE_OPTIONS}
                value={type}
                onChange={(value) => form.setValues({ type: value as SearchTermType, targets: [] })}
            />
            <TextInput
                label="Cụm từ"
                description={`Viết có dấu, đúng như khách hoặc đại lý hay gọi. Ví dụ: ${TERM_TYPES[type].example}.`}
                data-autofocus
                {...form.getInputProps('phrase')}
            />
            {type === 'symptom' ? (
                <MultiSelect
                    {...targetProps}
                    maxValues={MAX_SEARCH_TERM_TARGETS}
                    description="Chọn món hay gặp nhất trước."
                />
            ) : (
                <Select
                    {...targetProps}
                    value={form.values.targets[0] ?? null}
                    onChange={(target) => form.setFieldValue('targets', target ? [target] : [])}
                />
            )}
        </FormModal>
    );
}
