import { accountRoutes, formatDate, type DeviceSession } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
    Button,
    Card,
    EmptyState,
    IconButton,
    IconCircle,
    ListSkeleton,
    PagedList,
    Row,
    Screen,
    ScreenHeader,
    Stack,
    Text
} from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { confirmAction } from '../../stores/dialogStore';

function DeviceCard({ session, isCurrent }: { session: DeviceSession; isCurrent?: boolean }): ReactNode {
    const { t } = useTranslation('account');
    const formatRelativeTime = useRelativeTime();
    const name = session.deviceName ?? t('devices.unnamed');
    const endSession = useApiMutation(accountRoutes.endSession, {
        invalidates: [accountRoutes.listSessions],
        successMessage: t('devices.ended', { name })
    });

    async function confirmEnd(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('devices.endTitle', { name }),
            message: t('devices.endMessage'),
            confirmLabel: t('signOut.action'),
            isDestructive: true
        });
        if (isConfirmed) endSession.mutate({ params: { id: session.id } });
    }

    return (
        <Card testID="device-card">
            <Row gap="md">
                <IconCircle icon="phone-portrait-outline" tone={isCurrent ? 'green' : 'neutral'} size={44} />
                <Stack flex>
                    <Text variant="subheading">{name}</Text>
                    <Text variant="small" color={isCurrent ? 'success' : 'secondary'}>
                        {isCurrent
                            ? t('devices.current')
                            : t('devices.lastActive', { time: formatRelativeTime(session.refreshedAt) })}
                    </Text>
                    <Text variant="caption" color="muted">
                        {t('devices.signedIn', { date: formatDate(session.createdAt) })}
                    </Text>
                </Stack>
                {!isCurrent && (
                    <IconButton
                        icon="log-out-outline"
                        variant="tonal"
                        label={t('devices.end', { name })}
                        isBusy={endSession.isPending}
                        onPress={confirmEnd}
                    />
                )}
            </Row>
        </Card>
    );
}

function EndOthersButton(): ReactNode {
    const { t } = useTranslation('account');
    const endOthers = useApiMutation(accountRoutes.endOtherSessions, {
        invalidates: [accountRoutes.listSessions],
        successMessage: t('devices.othersEnded')
    });

    async function confirmEnd(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('devices.endOthersTitle'),
            message: t('devices.endMessage'),
            confirmLabel: t('signOut.action'),
            isDestructive: true
        });
        if (isConfirmed) endOthers.mutate({});
    }

    return (
        <Button variant="outline" label={t('devices.endOthers')} isBusy={endOthers.isPending} onPress={confirmEnd} />
    );
}

export function DevicesScreen(): ReactNode {
    const { t } = useTranslation('account');
    const sessions = usePagedQuery(accountRoutes.listSessions, {}, { staleTime: 0 });
    const currentSession = sessions.data?.pages[0]?.current;
    return (
        <Screen
            header={<ScreenHeader title={t('devices.title')} />}
            footer={sessions.items.length > 0 && <EndOthersButton />}
            isScrollable={false}
        >
            <PagedList
                query={sessions}
                header={currentSession && <DeviceCard session={currentSession} isCurrent />}
                getKey={(session) => session.id}
                renderItem={(session) => <DeviceCard key={session.id} session={session} />}
                skeleton={<ListSkeleton count={3} />}
                empty={
                    <EmptyState
                        icon="shield-checkmark-outline"
                        tone="green"
                        title={t('devices.emptyTitle')}
                        message={t('devices.emptyMessage')}
                    />
                }
            />
        </Screen>
    );
}
