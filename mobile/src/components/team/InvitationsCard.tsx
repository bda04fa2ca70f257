import { formatDateTime, formatInvitationCode, INVITATION_LIFETIME_HOURS, type Invitation } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';
import { useCopyText } from '../../hooks/useCopyText';
import { confirmAction } from '../../stores/dialogStore';
import { Button, Card, CopyButton, IconButton, IconCircle, Row, Stack, Text } from '../ui';

interface InvitationActions {
    /** The store or partner that the shared message names. */
    teamName: string;
    onRevoke: (invitation: Invitation) => void;
}

function InvitationTicket({
    invitation,
    teamName,
    onRevoke
}: InvitationActions & { invitation: Invitation }): ReactNode {
    const { t } = useTranslation('stores');
    const copyText = useCopyText();
    const code = formatInvitationCode(invitation.code);
    const time = formatDateTime(invitation.expiresAt);

    function shareCode(): void {
        const message = t('invitations.shareMessage', { teamName, code, time });
        Share.share({ message }).catch(() => copyText(message));
    }

    async function confirmRevocation(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('invitations.revokeTitle', { code }),
            message: t('invitations.revokeMessage'),
            confirmLabel: t('invitations.revoke'),
            isDestructive: true
        });
        if (isConfirmed) onRevoke(invitation);
    }

    return (
        <Card variant="gold" padding="md" gap="xs">
            <Row align="flex-start">
                <Stack flex>
                    <Text testID="invitation-code" selectable variant="headline" style={styles.code}>
                        {code}
                    </Text>
                    <Text variant="caption" color="secondary">
                        {t('invitations.expiry', { time })}
                    </Text>
                </Stack>
                <IconButton
                    icon="trash-outline"
                    color="danger"
                    label={t('invitations.revokeCode', { code })}
                    onPress={() => void confirmRevocation()}
                />
            </Row>
            <Row wrap>
                <CopyButton text={code} name={t('join.code')} />
                <Button
                    label={t('invitations.share')}
                    icon="share-outline"
                    variant="tonal"
                    size="small"
                    onPress={shareCode}
                />
            </Row>
        </Card>
    );
}

interface InvitationsCardProps extends InvitationActions {
    invitations: Invitation[];
    isCreating: boolean;
    onCreate: () => void;
}

export function InvitationsCard({ invitations, isCreating, onCreate, ...actions }: InvitationsCardProps): ReactNode {
    const { t } = useTranslation('stores');
    return (
        <Card>
            <Row gap="md">
                <IconCircle icon="person-add-outline" size={44} />
                <Stack flex>
                    <Text role="heading" variant="heading">
                        {t('invitations.title')}
                    </Text>
                    <Text variant="small" color="muted">
                        {t('invitations.description', { hours: INVITATION_LIFETIME_HOURS })}
                    </Text>
                </Stack>
            </Row>
            {invitations.map((invitation) => (
                <InvitationTicket key={invitation.id} invitation={invitation} {...actions} />
            ))}
            <Button
                label={t('invitations.create')}
                icon="add"
                size="medium"
                variant={invitations.length > 0 ? 'outline' : 'primary'}
                isBusy={isCreating}
                onPress={onCreate}
            />
        </Card>
    );
}

const styles = StyleSheet.create({ code: { letterSpacing: 1 } });
