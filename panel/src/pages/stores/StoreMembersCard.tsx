import { formatPhoneNumber, storeRoutes, TEAM_ROLE_LABELS, type StoreMember } from '@kho-zin/contract';
import { Box, Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoKeyOutline, IoPersonRemoveOutline } from 'react-icons/io5';
import { confirmAction, QueryView, RowMenu, SectionCard, TextCell, ToneBadge } from '../../components';
import { useApiMutation, useApiQuery } from '../../hooks';
import { STORE_QUERIES as invalidates } from './store-queries';

function MemberMenu({
    storeId,
    member: { userId, displayName, role }
}: {
    storeId: string;
    member: StoreMember;
}): ReactElement {
    const setRole = useApiMutation(storeRoutes.setManagedStoreMemberRole, {
        invalidates,
        successMessage: 'Đã đổi vai trò'
    });
    const remove = useApiMutation(storeRoutes.removeManagedStoreMember, {
        invalidates,
        successMessage: 'Đã xóa thành viên'
    });
    const params = { id: storeId, userId };
    const roleActionLabel = role === 'owner' ? 'Thu hồi quyền chủ' : 'Trao quyền chủ';

    function askToChangeRole(): void {
        confirmAction({
            title: `Đổi vai trò của ${displayName}?`,
            message: 'Chủ cửa hàng đổi được cài đặt, gửi tài khoản nhận tiền và quản lý thành viên.',
            confirmLabel: roleActionLabel,
            onConfirm: () => setRole.mutateAsync({ params, body: { role: role === 'owner' ? 'staff' : 'owner' } })
        });
    }

    function askToRemove(): void {
        confirmAction({
            title: `Xóa ${displayName} khỏi cửa hàng?`,
            message: 'Người này mất quyền truy cập ngay. Các cuộc trò chuyện đang nhận trở về hộp thư chung.',
            confirmLabel: 'Xóa thành viên',
            isDestructive: true,
            onConfirm: () => remove.mutateAsync({ params })
        });
    }

    return (
        <RowMenu
            rowName={displayName}
            actions={[
                { label: roleActionLabel, icon: IoKeyOutline, onClick: askToChangeRole },
                { label: 'Xóa khỏi cửa hàng', icon: IoPersonRemoveOutline, onClick: askToRemove, isDestructive: true }
            ]}
        />
    );
}

export function StoreMembersCard({ storeId }: { storeId: string }): ReactElement {
    const team = useApiQuery(storeRoutes.listManagedStoreMembers, { params: { id: storeId } });
    return (
        <SectionCard title="Thành viên" flex={1}>
            <QueryView query={team}>
                {({ members }) => (
                    <Stack gap="sm">
                        {members.length === 0 && <Text c="dimmed">Cửa hàng không còn thành viên nào.</Text>}
                        {members.map((member) => (
                            <Group key={member.userId} gap="xs" wrap="nowrap">
                                <Box flex={1} miw={0}>
                                    <TextCell
                                        title={member.displayName}
                                        subtitle={member.contact && formatPhoneNumber(member.contact)}
                                        to={`/users/${member.userId}`}
                                    />
                                </Box>
                                <ToneBadge tone={member.role === 'owner' ? 'gold' : 'neutral'}>
                                    {TEAM_ROLE_LABELS[member.role].vi}
                                </ToneBadge>
                                {(members.length > 1 || member.role !== 'owner') && (
                                    <MemberMenu storeId={storeId} member={member} />
                                )}
                            </Group>
                        ))}
                    </Stack>
                )}
            </QueryView>
        </SectionCard>
    );
}
