import {
    BUSINESS_TYPE_LABELS,
    chatRoutes,
    formatMoney,
    formatNumber,
    type ChatBuyerProfile,
    type Tier
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLanguage } from '../../../hooks/useLanguage';
import { TierChip } from '../../product';
import {
    BottomSheet,
    Card,
    Chip,
    ListSkeleton,
    MenuCard,
    MenuRow,
    QueryView,
    Row,
    SectionHeader,
    Stack,
    Text,
    ValueBlock
} from '../../ui';
import { ConversationOrders } from '../ConversationOrders';
import type { ThreadSheetProps } from '../sheetProps';

interface BuyerSummaryProps {
    tier: Tier;
    profile: ChatBuyerProfile;
    onSelectBike: (modelCode: string) => void;
}

function BuyerSummary({ tier, profile, onSelectBike }: BuyerSummaryProps): ReactNode {
    const { t } = useTranslation('chat');
    const language = useLanguage();
    const { businessType, bikes, orderCount, deliveredTotal } = profile;
    return (
        <Stack gap="md">
            <Row wrap>
                <TierChip tier={tier} />
                {businessType && <Chip label={BUSINESS_TYPE_LABELS[businessType][language]} />}
            </Row>
            <Card variant="inset" padding="md">
                <Row align="flex-start">
                    <ValueBlock flex label={t('buyer.orderCount')} value={formatNumber(orderCount)} />
                    <ValueBlock flex label={t('buyer.deliveredTotal')} value={formatMoney(deliveredTotal)} />
                </Row>
            </Card>
            <SectionHeader title={t('buyer.bikes')} />
            {bikes.length === 0 ? (
                <Text variant="small" color="muted">
                    {t('buyer.noBikes')}
                </Text>
            ) : (
                <MenuCard>
                    {bikes.map(({ id, name, modelCode, year }) => (
                        <MenuRow
                            key={id}
                            icon="layers-outline"
                            title={name}
                            subtitle={year ? `${year} · ${modelCode}` : modelCode}
                            value={t('buyer.diagrams')}
                            onPress={() => onSelectBike(modelCode)}
                        />
                    ))}
                </MenuCard>
            )}
            <SectionHeader title={t('buyer.orders')} />
        </Stack>
    );
}

/** What the store knows of the buyer: the tier, the saved bikes and the orders with this store. */
export function BuyerSheet({ conversation: { id, buyer }, onClose }: ThreadSheetProps): ReactNode {
    const navigation = useAppNavigation();
    const profileQuery = useApiQuery(chatRoutes.getChatBuyerProfile, { params: { id } });

    function openDiagrams(modelCode: string): void {
        onClose();
        navigation.push('DiagramGroups', { modelCode });
    }

    function openOrder({ orderId }: { orderId: string }): void {
        onClose();
        navigation.push('DealerOrder', { orderId });
    }

    const summary = (
        <QueryView query={profileQuery} skeleton={<ListSkeleton shape="card" count={1} />}>
            {(profile) => <BuyerSummary tier={buyer.tier} profile={profile} onSelectBike={openDiagrams} />}
        </QueryView>
    );
    return (
        <BottomSheet isOpen onClose={onClose} title={buyer.displayName} isScrollable={false}>
            <ConversationOrders conversationId={id} header={summary} onSelect={openOrder} />
        </BottomSheet>
    );
}
