import { adminRoutes } from '@kho-zin/contract';
import { Alert, Anchor, SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoWarningOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { PageHeader, QueryView } from '../../components';
import { useApiQuery } from '../../hooks';
import { VoucherCodeAlert } from '../partners/VoucherCodeAlert';
import { BestSellersCard, LowStockCard } from './ListingCards';
import { OverviewFigures } from './OverviewFigures';
import { QueuesCard } from './QueuesCard';
import { SalesCharts } from './SalesCharts';
import { SetupChecklist } from './SetupChecklist';

export default function OverviewPage(): ReactElement {
    const overviewQuery = useApiQuery(adminRoutes.getOverview, {});
    return (
        <>
            <PageHeader breadcrumbs={[{ label: 'Kho Zin' }]} title="Tổng quan" />
            <QueryView query={overviewQuery}>
                {(overview) => (
                    <>
                        {overview.failingJobCount > 0 && (
                            <Alert color="red" icon={<IoWarningOutline />}>
                                {overview.failingJobCount} tác vụ nền đang lỗi.{' '}
                                <Anchor component={Link} to="/jobs" underline="always">
                                    Xem nguyên nhân
                                </Anchor>
                            </Alert>
                        )}
                        <VoucherCodeAlert />
                        <SetupChecklist completedSteps={overview.completedSetupSteps} />
                        <OverviewFigures overview={overview} />
                        <QueuesCard />
                        <SalesCharts />
                        <SimpleGrid cols={{ base: 1, lg: 2 }}>
                            <BestSellersCard />
                            <LowStockCard />
                        </SimpleGrid>
                    </>
                )}
            </QueryView>
        </>
    );
}
