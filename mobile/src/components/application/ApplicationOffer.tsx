import type { Tone } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JoinTeamSheet } from '../team';
import { GradientCard, Logo, MenuCard, MenuRow, Notice, Stack, Text, type IconName } from '../ui';

interface ApplicationOfferProps {
    icon: IconName;
    title: string;
    message: string;
    benefits: { icon: IconName; tone: Tone; title: string; subtitle: string }[];
    requirements: string;
    joinHint: string;
    onJoin: (body: { code: string }) => Promise<unknown>;
}

/** What a shop gains by applying as a store or a partner, and the entry for someone with an invitation code. */
export function ApplicationOffer({
    icon,
    title,
    message,
    benefits,
    requirements,
    joinHint,
    onJoin
}: ApplicationOfferProps): ReactNode {
    const { t } = useTranslation('stores');
    const [isJoinSheetOpen, setIsJoinSheetOpen] = useState(false);
    return (
        <>
            <GradientCard>
                <Logo icon={icon} size={48} />
                <Stack gap="xs">
                    <Text role="heading" variant="headline" color="onBrand">
                        {title}
                    </Text>
                    <Text color="onBrandMuted">{message}</Text>
                </Stack>
            </GradientCard>
            <MenuCard>
                {benefits.map((benefit) => (
                    <MenuRow key={benefit.icon} {...benefit} />
                ))}
            </MenuCard>
            <Notice icon="document-text-outline" message={requirements} />
            <MenuCard>
                <MenuRow
                    icon="ticket-outline"
                    title={t('join.entry')}
                    subtitle={joinHint}
                    onPress={() => setIsJoinSheetOpen(true)}
                />
            </MenuCard>
            <JoinTeamSheet isOpen={isJoinSheetOpen} onClose={() => setIsJoinSheetOpen(false)} onSubmit={onJoin} />
        </>
    );
}
