import {
    accountRoutes,
    DELETION_GRACE_HOURS,
    formatDateTime,
    getErasureTime,
    type DeletionBlocker
} from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionSheet, DeletionSummary } from '../../components/account';
import {
    Button,
    GradientCard,
    IconCircle,
    Notice,
    QueryView,
    Row,
    Screen,
    ScreenHeader,
    Stack,
    Text,
    ValueBlock
} from '../../components/ui';
import { useCancelDeletion } from '../../hooks/account/useCancelDeletion';
import { useConfirmSignOut } from '../../hooks/account/useConfirmSignOut';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** An admin hands over in the panel. */
const HANDOVER_SCREENS = { last_admin: null, store_owner: 'StoreTeam', partner_owner: 'PartnerAccount' } as const;

function BlockerNotice({ blocker }: { blocker: DeletionBlocker }): ReactNode {
    const { t } = useTranslation('account');
    const { navigate } = useAppNavigation();
    const screenName = HANDOVER_SCREENS[blocker];
    return (
        <Notice
            tone="amber"
            title={t('deletion.handoverTitle')}
            message={t(`deletion.blockers.${blocker}`)}
            action={screenName ? { label: t('deletion.handover'), onPress: () => navigate(screenName) } : undefined}
        />
    );
}

function PendingCard({ requestedAt }: { requestedAt: string }): ReactNode {
    const { t } = useTranslation('account');
    return (
        <GradientCard tone="red">
            <Row gap="md">
                <IconCircle icon="hourglass-outline" tone="onBrand" size={48} />
                <Stack flex>
                    <Text role="heading" variant="title" color="onBrand">
                        {t('deletion.pendingTitle')}
                    </Text>
                    <Text variant="small" color="onBrandMuted">
                        {t('deletion.pendingHint')}
                    </Text>
                </Stack>
            </Row>
            <ValueBlock
                isOnBrand
                valueVariant="title"
                label={t('deletion.erasureTime')}
                value={formatDateTime(getErasureTime(requestedAt))}
            />
        </GradientCard>
    );
}

function PendingActions(): ReactNode {
    const { t } = useTranslation('account');
    const { cancelDeletion, isCancelling } = useCancelDeletion();
    const confirmSignOut = useConfirmSignOut();
    return (
        <>
            <Button label={t('deletion.cancel')} isBusy={isCancelling} onPress={cancelDeletion} />
            <Button variant="text" size="medium" label={t('signOut.action')} onPress={confirmSignOut} />
        </>
    );
}

export function AccountDeletionScreen(): ReactNode {
    const { t } = useTranslation('account');
    const requestedAt = useCurrentUser()?.deletionRequestedAt;
    const preview = useApiQuery(accountRoutes.previewDeletion, {}, { staleTime: 0 });
    const [isConfirming, setIsConfirming] = useState(false);
    const canRequest = preview.data?.blockers.length === 0;
    const requestButton = (
        <Button
            variant="danger"
            label={t('deletion.continue')}
            isDisabled={!canRequest}
            onPress={() => setIsConfirming(true)}
        />
    );

    return (
        // The key returns the scroll position to the top, where the new state is shown.
        <Screen
            key={requestedAt}
            header={<ScreenHeader title={t('deletion.title')} />}
            footer={requestedAt ? <PendingActions /> : requestButton}
            onRefresh={preview.refetch}
        >
            {requestedAt ? (
                <PendingCard requestedAt={requestedAt} />
            ) : (
                <Text color="secondary">{t('deletion.intro', { hours: DELETION_GRACE_HOURS })}</Text>
            )}
            {preview.data?.blockers.map((blocker) => (
                <BlockerNotice key={blocker} blocker={blocker} />
            ))}
            <QueryView query={preview}>{(data) => <DeletionSummary preview={data} />}</QueryView>
            {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
        </Screen>
    );
}
