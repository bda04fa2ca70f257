import {
    buildRouteUrl,
    formatDate,
    formatLocation,
    formatPhoneNumber,
    partnerRoutes,
    type ManagedPartner
} from '@kho-zin/contract';
import { SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { DetailList, ProtectedImage } from '../../components';

export function PartnerDetailList({ partner }: { partner: ManagedPartner }): ReactElement {
    return (
        <DetailList
            items={[
                { label: 'Chủ tiệm', value: partner.ownerName },
                { label: 'Số điện thoại', value: formatPhoneNumber(partner.phone) },
                { label: 'Địa chỉ', value: formatLocation(partner) },
                { label: 'Giờ mở cửa', value: partner.openingHours },
                { label: 'Ngày đăng ký', value: formatDate(partner.createdAt) },
                partner.note !== '' && { label: 'Giới thiệu', value: partner.note }
            ]}
        />
    );
}

export function PartnerPhotos({ photoIds }: { photoIds: string[] }): ReactElement {
    return (
        <SimpleGrid cols={Math.min(Math.max(photoIds.length, 2), 3)} spacing="xs">
            {photoIds.map((id, index) => (
                <ProtectedImage
                    key={id}
                    url={buildRouteUrl(partnerRoutes.getPartnerPhoto, { id })}
                    alt={`Ảnh tiệm ${index + 1}`}
                    height={200}
                />
            ))}
        </SimpleGrid>
    );
}
