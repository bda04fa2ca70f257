import { adminRoutes, formatDate, formatMoney, type ManagedUser } from '@kho-zin/contract';
import { SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoReceiptOutline, IoRibbonOutline, IoSparklesOutline } from 'react-icons/io5';
import { useParams } from 'react-router';
import { FigureCard, PageHeader, QueryView } from '../../components';
import { useApiQuery } from '../../hooks';
import { PointsLedger } from './PointsLedger';
import { TIER_NAMES } from './user-labels';
import { UserActions } from './UserActions';
import { UserBadges } from './UserBadges';
import { UserProfileCard } from './UserProfileCard';

function UserDetails({ user }: { user: ManagedUser }): ReactElement {
    return (
        <>
            <PageHeader
                breadcrumbs={[{ label: 'Hệ thống' }, { label: 'Người dùng và điểm', to: '/users' }]}
                title={user.displayName}
                status={<UserBadges user={user} />}
                actions={<UserActions user={user} />}
            />
            <SimpleGrid cols={3}>
                <FigureCard
                    label="Hạng giá"
                    icon={IoRibbonOutline}
                    value={TIER_NAMES[user.tier]}
                    hint={
                        user.tierHoldUntil
                            ? `Giữ hạng đến hết ${formatDate(user.tierHoldUntil)}`
                            : 'Tự lên hạng theo doanh số'
                    }
                />
                <FigureCard
                    label="Mua trong 12 tháng"
                    icon={IoReceiptOutline}
                    tone="green"
                    value={formatMoney(user.spend12m)}
                    hint="Tiền hàng đã giao"
                    to={`/orders?buyerId=${user.id}`}
                />
                <FigureCard
                    label="Điểm hiện có"
                    icon={IoSparklesOutline}
                    tone="gold"
                    value={user.pointsBalance}
                    hint="1 điểm = 1 ₫"
                />
            </SimpleGrid>
            <UserProfileCard user={user} />
            <PointsLedger userId={user.id} />
        </>
    );
}

export default function UserPage(): ReactElement {
    const { id = '' } = useParams();
    const userQuery = useApiQuery(adminRoutes.getUser, { params: { id } });
    return <QueryView query={userQuery}>{(user) => <UserDetails user={user} />}</QueryView>;
}
