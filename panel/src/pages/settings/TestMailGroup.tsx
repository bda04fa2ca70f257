import { adminRoutes } from '@kho-zin/contract';
import { Button, Group, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { IoMailOutline, IoPaperPlaneOutline } from 'react-icons/io5';
import { FormModal } from '../../components';
import { useApiMutation, useCurrentUser, useSchemaForm } from '../../hooks';
import { SettingsGroup } from './SettingsGroup';

function TestMailModal({ onClose }: { onClose: () => void }): ReactElement {
    const currentUser = useCurrentUser();
    const sendTestMail = useApiMutation(adminRoutes.sendTestMail, {
        successMessage: 'Máy chủ thư đã nhận thư thử',
        onSuccess: onClose
    });
    const form = useSchemaForm({
        schema: adminRoutes.sendTestMail.body,
        initialValues: { to: currentUser?.email ?? '' },
        onSubmit: (body) => sendTestMail.mutateAsync({ body })
    });
    return (
        <FormModal title="Gửi thư thử" submitLabel="Gửi" form={form} onClose={onClose}>
            <TextInput label="Gửi đến e-mail" type="email" data-autofocus {...form.getInputProps('to')} />
        </FormModal>
    );
}

export function TestMailGroup(): ReactElement {
    const [isModalOpen, modal] = useDisclosure();
    return (
        <SettingsGroup
            icon={IoMailOutline}
            tone="violet"
            title="Máy chủ thư"
            description="Gửi một thư để chắc chắn khách nhận được mã xác nhận và tin đơn hàng."
        >
            <Group>
                <Button variant="outline" leftSection={<IoPaperPlaneOutline />} onClick={modal.open}>
                    Gửi thư thử
                </Button>
            </Group>
            {isModalOpen && <TestMailModal onClose={modal.close} />}
        </SettingsGroup>
    );
}
