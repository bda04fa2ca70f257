import { diagramRowListSchema } from '@kho-zin/contract';
import { Button, Group, Text, TextInput } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoAdd, IoTrashOutline } from 'react-icons/io5';
import { z } from 'zod';
import { FormModal, IconButton, IntegerInput } from '../../../components';
import { useSchemaForm } from '../../../hooks';
import type { CalloutFieldProps } from './CalloutFields';
import { createEmptyRow, replaceCalloutRows } from './diagram-document';

const formSchema = z.object({ rows: diagramRowListSchema });

export function CalloutRowsModal({
    editor,
    callout,
    onClose
}: CalloutFieldProps & { onClose: () => void }): ReactElement {
    const form = useSchemaForm({
        schema: formSchema,
        initialValues: { rows: callout.rows.length > 0 ? callout.rows : [createEmptyRow(callout.no)] },
        onSubmit: ({ rows }) => {
            editor.edit((document) => replaceCalloutRows(document, rows));
            onClose();
        }
    });
    const { rows } = form.values;
    return (
        <FormModal
            title={`Phụ tùng của số ${callout.no}`}
            form={form}
            submitLabel="Áp dụng"
            size={880}
            onClose={onClose}
        >
            <Text c="dimmed">Một số có thể có nhiều dòng, ví dụ theo màu hoặc theo đời xe.</Text>
            {rows.map((_row, index) => (
                <Group key={index} gap="xs" align="flex-start" wrap="nowrap">
                    <TextInput label="Mã phụ tùng" flex={3} {...form.getInputProps(`rows.${index}.partNo`)} />
                    <TextInput
                        label="Tên phụ tùng"
                        flex={4}
                        data-autofocus
                        {...form.getInputProps(`rows.${index}.name`)}
                    />
                    <IntegerInput label="Số lượng" w={92} {...form.getInputProps(`rows.${index}.quantity`)} />
                    <TextInput label="Màu, đời xe" flex={3} {...form.getInputProps(`rows.${index}.note`)} />
                    <IconButton
                        icon={IoTrashOutline}
                        label="Xóa dòng"
                        mt="sm"
                        disabled={rows.length === 1}
                        onClick={() => form.removeListItem('rows', index)}
                    />
                </Group>
            ))}
            <Button
                size="xs"
                variant="light"
                mr="auto"
                leftSection={<IoAdd size={16} />}
                onClick={() =>
                    form.insertListItem('rows', { ...createEmptyRow(callout.no), ...rows[0], partNo: '', note: '' })
                }
            >
                Thêm biến thể
            </Button>
        </FormModal>
    );
}
