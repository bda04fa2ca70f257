import { invitationRedemptionSchema } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm } from '../../hooks/useForm';
import { TextField } from '../form';
import { BottomSheet, Button, type SheetProps } from '../ui';

interface JoinTeamSheetProps extends SheetProps {
    /** The sheet closes when this resolves, and shows the error when it rejects. */
    onSubmit: (body: { code: string }) => Promise<unknown>;
}

export function JoinTeamSheet({ onSubmit, ...sheetProps }: JoinTeamSheetProps): ReactNode {
    const { t } = useTranslation('stores');
    const form = useForm({
        schema: invitationRedemptionSchema,
        initialValues: { code: '' },
        errorFields: { invitation_invalid: 'code', rate_limited: 'code', team_full: 'code' },
        onSubmit: async (body) => {
            await onSubmit(body);
            sheetProps.onClose();
        }
    });
    return (
        <BottomSheet
            {...sheetProps}
            title={t('join.title')}
            footer={<Button label={t('join.submit')} isBusy={form.isSubmitting} onPress={form.submitForm} />}
        >
            <TextField
                form={form}
                name="code"
                label={t('join.code')}
                hint={t('join.hint')}
                autoFocus
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="go"
                onSubmitEditing={form.submitForm}
            />
        </BottomSheet>
    );
}
