import {
    BUSINESS_TYPE_LABELS,
    DELETION_GRACE_HOURS,
    formatDateTime,
    formatPhoneNumber,
    type ManagedUser
} from '@kho-zin/contract';
import { Anchor } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { DetailList, SectionCard } from '../../components';

function describeLogin(login: string, isVerified: boolean): string {
    return `${login} · ${isVerified ? 'đã xác minh' : 'chưa xác minh'}`;
}

export function UserProfileCard({ user }: { user: ManagedUser }): ReactElement {
    const { store, partner, vat, deletionRequestedAt } = user;
    return (
        <SectionCard
            title="Hồ sơ"
            actions={
                <Anchor component={Link} to={`/audit?entityId=${user.id}`}>
                    Lịch sử thay đổi
                </Anchor>
            }
        >
            <DetailList
                items={[
                    deletionRequestedAt !== null && {
                        label: 'Yêu cầu xóa',
                        value: `${formatDateTime(deletionRequestedAt)}. Dữ liệu bị xóa sau ${DELETION_GRACE_HOURS} giờ nếu khách không hủy.`
                    },
                    {
                        label: 'Điện thoại',
                        value: user.phone && describeLogin(formatPhoneNumber(user.phone), user.isPhoneVerified)
                    },
                    { label: 'E-mail', value: user.email && describeLogin(user.email, user.isEmailVerified) },
                    { label: 'Loại hình', value: user.businessType && BUSINESS_TYPE_LABELS[user.businessType].vi },
                    vat !== null && { label: 'Xuất hóa đơn', value: `${vat.company} · ${vat.taxCode}` },
                    store !== null && {
                        label: 'Đại lý',
                        value: (
                            <Anchor component={Link} to={`/stores/${user.storeId}`}>
                                {store.name}
                            </Anchor>
                        )
                    },
                    partner !== null && {
                        label: 'Đối tác',
                        value: (
                            <Anchor component={Link} to={`/partners/${user.partnerId}`}>
                                {partner.name}
                            </Anchor>
                        )
                    },
                    { label: 'Đăng ký lúc', value: formatDateTime(user.createdAt) }
                ]}
            />
        </SectionCard>
    );
}
