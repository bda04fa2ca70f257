import {
    DIAGRAM_SECTION_LABELS,
    diagramAdminRoutes,
    diagramHeadingSchema,
    newDiagramSchema,
    type DiagramDraftSummary,
    type DiagramHeading
} from '@kho-zin/contract';
import { Group, Select, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { Navigate } from 'react-router';
import { createOptions, FormModal } from '../../components';
import { useApiMutation, useSchemaForm } from '../../hooks';
import { ModelCodeSelect } from './ModelCodeSelect';

function HeadingFields({ getInputProps }: { getInputProps: (path: keyof DiagramHeading) => object }): ReactElement {
    return (
        <>
            <Group grow align="flex-start">
                <Select label="Phần" data={createOptions(DIAGRAM_SECTION_LABELS)} {...getInputProps('section')} />
                <TextInput label="Mã nhóm" placeholder="E-12" {...getInputProps('groupCode')} />
            </Group>
            <TextInput label="Tên nhóm" placeholder="Bộ nồi sau" {...getInputProps('name')} />
        </>
    );
}

interface NewDiagramModalProps {
    /** The diagram to copy. */
    source?: DiagramDraftSummary;
    modelCode?: string;
    onClose: () => void;
}

/** Opens the editor on the new draft. */
export function NewDiagramModal({ source, modelCode = '', onClose }: NewDiagramModalProps): ReactElement {
    const create = useApiMutation(diagramAdminRoutes.createDiagramDraft, { successMessage: 'Đã tạo bản nháp' });
    const form = useSchemaForm({
        schema: newDiagramSchema,
        initialValues: {
            modelCode,
            section: source?.section ?? 'engine',
            groupCode: source?.groupCode ?? '',
            name: source?.name ?? ''
        },
        errorFields: { diagram_group_taken: 'groupCode' },
        onSubmit: (body) => create.mutateAsync({ body: { ...body, sourceId: source?.id } })
    });
    // Unmounting the form first lifts its guard against leaving the page.
    if (create.data) return <Navigate to={`/diagrams/${create.data.id}`} />;
    return (
        <FormModal
            title={source ? 'Sao chép sang mã xe khác' : 'Thêm sơ đồ'}
            form={form}
            submitLabel="Tạo bản nháp"
            onClose={onClose}
        >
            <ModelCodeSelect
                label="Mã xe"
                placeholder="Tìm theo mã, tên xe hoặc năm"
                {...form.getInputProps('modelCode')}
            />
            <HeadingFields getInputProps={form.getInputProps} />
        </FormModal>
    );
}

interface DiagramHeadingModalProps {
    heading: DiagramHeading;
    onChange: (heading: DiagramHeading) => void;
    onClose: () => void;
}

export function DiagramHeadingModal({
    heading: { section, groupCode, name },
    onChange,
    onClose
}: DiagramHeadingModalProps): ReactElement {
    const form = useSchemaForm({
        schema: diagramHeadingSchema,
        initialValues: { section, groupCode, name },
        onSubmit: (heading) => {
            onChange(heading);
            onClose();
        }
    });
    return (
        <FormModal title="Đổi tên, mã nhóm" form={form} submitLabel="Áp dụng" onClose={onClose}>
            <HeadingFields getInputProps={form.getInputProps} />
        </FormModal>
    );
}
