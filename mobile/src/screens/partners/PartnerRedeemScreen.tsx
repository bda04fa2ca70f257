import { partnerRoutes } from '@kho-zin/contract';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { CodeEntry } from '../../components/partners/CodeEntry';
import { PartnerHeader } from '../../components/partners/PartnerHeader';
import { PartnerSuspensionNotice } from '../../components/partners/PartnerSuspensionNotice';
import { RecentRedemptions } from '../../components/partners/RecentRedemptions';
import { RedemptionGuide } from '../../components/partners/RedemptionGuide';
import { RefusalCard } from '../../components/partners/RefusalCard';
import { RewardCard } from '../../components/partners/RewardCard';
import { VoucherPreviewCard } from '../../components/partners/VoucherPreviewCard';
import { VoucherScanSheet } from '../../components/partners/VoucherScanSheet';
import { Screen, Skeleton, SkeletonGroup } from '../../components/ui';
import { OWN_PARTNER_ROUTES } from '../../hooks/partners/useOwnPartner';
import { useVoucherRedemption, type VoucherRedemption } from '../../hooks/partners/useVoucherRedemption';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useInvalidateRoutes } from '../../hooks/useInvalidateRoutes';

const RECENT_REDEMPTION_COUNT = 5;

interface StepCardProps {
    redemption: VoucherRedemption;
    onType: () => void;
    onScan: () => void;
}

function StepCard({ redemption: { step, changeCodeText }, ...entryActions }: StepCardProps): ReactNode {
    switch (step.name) {
        case 'idle':
            return <RedemptionGuide />;
        case 'checking':
            return (
                <SkeletonGroup>
                    <Skeleton height={330} radius="leadCard" />
                </SkeletonGroup>
            );
        case 'valid':
            return (
                <VoucherPreviewCard preview={step.preview} isConfirming={step.isConfirming} onConfirm={step.confirm} />
            );
        case 'failed':
            return <RefusalCard error={step.error} onRetry={step.retry} {...entryActions} />;
        case 'redeemed':
            return <RewardCard redemption={step.redemption} onNext={() => changeCodeText('')} />;
    }
}

function RedemptionFlow(): ReactNode {
    const redemption = useVoucherRedemption();
    const inputRef = useRef<TextInput>(null);
    const [isScanning, setIsScanning] = useState(false);

    function openScanner(): void {
        Keyboard.dismiss();
        setIsScanning(true);
    }

    function startTyping(): void {
        redemption.changeCodeText('');
        inputRef.current?.focus();
    }

    return (
        <>
            <CodeEntry redemption={redemption} inputRef={inputRef} onOpenScanner={openScanner} />
            <StepCard redemption={redemption} onType={startTyping} onScan={openScanner} />
            <VoucherScanSheet
                isOpen={isScanning}
                onClose={() => setIsScanning(false)}
                onScan={redemption.checkVoucher}
            />
        </>
    );
}

export function PartnerRedeemScreen(): ReactNode {
    const user = useCurrentUser();
    const invalidateRoutes = useInvalidateRoutes();
    const recentRedemptions = useApiQuery(
        partnerRoutes.listRedemptions,
        { query: { mechanicId: user?.id, limit: RECENT_REDEMPTION_COUNT } },
        { persist: true }
    );

    function refetchAll(): Promise<unknown> {
        invalidateRoutes(OWN_PARTNER_ROUTES);
        return recentRedemptions.refetch({ cancelRefetch: false });
    }

    return (
        <Screen header={<PartnerHeader />} onRefresh={refetchAll}>
            {user?.partner?.status === 'suspended' ? <PartnerSuspensionNotice /> : <RedemptionFlow />}
            <RecentRedemptions query={recentRedemptions} />
        </Screen>
    );
}
