import {
    formatNumber,
    formatPhoneNumber,
    PARTNER_STATUS_TONES,
    partnerRoutes,
    TEAM_ROLE_LABELS,
    type PartnerMember,
    type RouteResponse
} from '@kho-zin/contract';
import { Alert, Box, Group, SimpleGrid, Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';
import { PageHeader, QueryView, SectionCard, TextCell, ToneBadge } from '../../components';
import { useApiQuery, useDataChanged } from '../../hooks';
import { PartnerActions } from './PartnerActions';
import { PartnerDetailList, PartnerPhotos } from './PartnerProfile';
import { PartnerStatusBadge } from './PartnerStatusBadge';
import { RedemptionTable } from './RedemptionTable';

function MemberRow({ member: { userId, displayName, contact, role } }: { member: PartnerMember }): ReactElement {
    return (
        <Group gap="xs" wrap="nowrap">
            <Box flex={1} miw={0}>
                <TextCell
                    title={displayName}
                    subtitle={contact && formatPhoneNumber(contact)}
                    to={`/users/${userId}`}
                />
            </Box>
            <ToneBadge tone={role === 'owner' ? 'gold' : 'neutral'}>{TEAM_ROLE_LABELS[role].vi}</ToneBadge>
        </Group>
    );
}

function PartnerDetails({ partner }: { partner: RouteResponse<typeof partnerRoutes.getManagedPartner> }): ReactElement {
    const { status, statusReason, partnerCode, photoIds } = partner;
    return (
        <>
            <PageHeader
                breadcrumbs={[{ label: 'Cần xử lý' }, { label: 'Đối tác', to: '/partners' }]}
                title={partner.name}
                status={<PartnerStatusBadge status={status} />}
                description={
                    partnerCode ? `${partnerCode} · ${formatNumber(partner.installationCount)} lượt lắp đặt` : undefined
                }
                actions={<PartnerActions partner={partner} />}
            />
            {statusReason && (
                <Alert
                    color={PARTNER_STATUS_TONES[status]}
                    title={status === 'needs_info' ? 'Đã yêu cầu bổ sung' : 'Lý do'}
                >
                    {statusReason}
                </Alert>
            )}
            <SimpleGrid cols={2}>
                <SectionCard title="Thông tin tiệm">
                    <PartnerDetailList partner={partner} />
                </SectionCard>
                <SectionCard title="Thành viên">
                    <Stack gap="sm">
                        {partner.members.map((member) => (
                            <MemberRow key={member.userId} member={member} />
                        ))}
                    </Stack>
                </SectionCard>
            </SimpleGrid>
            {photoIds.length > 0 && (
                <SectionCard title="Ảnh trong hồ sơ">
                    <PartnerPhotos photoIds={photoIds} />
                </SectionCard>
            )}
            {partnerCode && <RedemptionTable partnerId={partner.id} />}
        </>
    );
}

export default function PartnerPage(): ReactElement {
    const { id = '' } = useParams();
    const query = useApiQuery(partnerRoutes.getManagedPartner, { params: { id } });
    useDataChanged('queues', [partnerRoutes.getManagedPartner]);
    return <QueryView query={query}>{(partner) => <PartnerDetails partner={partner} />}</QueryView>;
}
