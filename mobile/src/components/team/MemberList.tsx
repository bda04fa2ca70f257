import { formatDate, formatPhoneNumber, spacing, TEAM_ROLE_LABELS, type TeamMember } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLanguage } from '../../hooks/useLanguage';
import { confirmAction } from '../../stores/dialogStore';
import { Avatar, BottomSheet, IconButton, MenuCard, MenuRow, Row, Stack, Text } from '../ui';

interface MemberActions {
    onSetOwner: (member: TeamMember, isOwner: boolean) => void;
    onRemove: (member: TeamMember) => void;
}

function MemberRow({ member, onManage }: { member: TeamMember; onManage?: () => void }): ReactNode {
    const { t } = useTranslation('stores');
    const language = useLanguage();
    const isCurrentUser = useCurrentUser()?.id === member.userId;
    const name = member.displayName;
    return (
        <Row gap="md" style={styles.row}>
            <Avatar name={name} />
            <Stack flex>
                <Text variant="subheading">{isCurrentUser ? t('team.currentUser', { name }) : name}</Text>
                <Row wrap gap="none" style={styles.details}>
                    <Text variant="caption" weight="semibold" color={member.role === 'owner' ? 'gold' : 'secondary'}>
                        {TEAM_ROLE_LABELS[member.role][language]}
                    </Text>
                    {member.contact !== null && (
                        <Text variant="caption" color="muted">
                            {formatPhoneNumber(member.contact)}
                        </Text>
                    )}
                </Row>
            </Stack>
            {onManage && !isCurrentUser && (
                <IconButton icon="ellipsis-horizontal" label={t('team.manage', { name })} onPress={onManage} />
            )}
        </Row>
    );
}

function MemberMenu({
    member,
    onSetOwner,
    onRemove,
    onDone
}: MemberActions & { member: TeamMember; onDone: () => void }): ReactNode {
    const { t } = useTranslation('stores');
    const roleChange = member.role === 'owner' ? 'demote' : 'promote';

    async function confirmChange(change: 'promote' | 'demote' | 'remove'): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t(`team.${change}.title`, { name: member.displayName }),
            message: t(`team.${change}.message`),
            confirmLabel: t(`team.${change}.confirm`),
            isDestructive: change === 'remove'
        });
        if (!isConfirmed) return;
        onDone();
        if (change === 'remove') onRemove(member);
        else onSetOwner(member, change === 'promote');
    }

    return (
        <Stack>
            <MenuRow
                icon="key-outline"
                tone="gold"
                title={t(`team.${roleChange}.action`)}
                onPress={() => void confirmChange(roleChange)}
            />
            <MenuRow
                icon="person-remove-outline"
                tone="red"
                title={t('team.remove.action')}
                onPress={() => void confirmChange('remove')}
            />
        </Stack>
    );
}

/** `canManage` gives every other member a menu with the owner's actions. */
export function MemberList({
    members,
    canManage,
    ...actions
}: MemberActions & { members: TeamMember[]; canManage: boolean }): ReactNode {
    const { t } = useTranslation('stores');
    const [selectedMember, setSelectedMember] = useState<TeamMember | null>(null);
    const closeMenu = (): void => setSelectedMember(null);
    return (
        <>
            <MenuCard title={t('team.members', { count: members.length })}>
                {members.map((member) => (
                    <MemberRow
                        key={member.userId}
                        member={member}
                        onManage={canManage ? () => setSelectedMember(member) : undefined}
                    />
                ))}
            </MenuCard>
            {selectedMember && (
                <BottomSheet
                    isOpen
                    onClose={closeMenu}
                    title={selectedMember.displayName}
                    subtitle={t('team.joined', { date: formatDate(selectedMember.joinedAt) })}
                >
                    <MemberMenu member={selectedMember} onDone={closeMenu} {...actions} />
                </BottomSheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md }, details: { columnGap: spacing.sm } });
