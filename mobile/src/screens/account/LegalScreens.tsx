import {
    DELETION_GRACE_HOURS,
    formatMoney,
    formatPhoneNumber,
    PAYMENT_WINDOW_HOURS,
    TIER_THRESHOLDS
} from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
    Card,
    GradientCard,
    IconCircle,
    MenuCard,
    MenuRow,
    Row,
    Screen,
    ScreenHeader,
    Text,
    type IconName
} from '../../components/ui';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { usePublicSettings } from '../../hooks/usePublicSettings';

/** The texts take their figures from the rules that they describe. */
const RULE_VALUES = {
    deletionHours: DELETION_GRACE_HOURS,
    paymentHours: PAYMENT_WINDOW_HOURS,
    firstTierSpend: formatMoney(TIER_THRESHOLDS.C04)
};

function LegalDocument({ name, icon }: { name: 'terms' | 'privacy'; icon: IconName }): ReactNode {
    const { t } = useTranslation('account');
    const hotline = usePublicSettings()?.hotline;
    const callPhone = usePhoneCall();
    const sections: Record<string, { title: string; body: string }> = t(`${name}.sections`, {
        ...RULE_VALUES,
        returnObjects: true
    });
    return (
        <Screen header={<ScreenHeader title={t(`${name}.title`)} />}>
            <GradientCard>
                <Row gap="md">
                    <IconCircle icon={icon} tone="onBrand" size={48} />
                    <Text color="onBrand" weight="semibold" flex>
                        {t(`${name}.summary`)}
                    </Text>
                </Row>
            </GradientCard>
            {Object.values(sections).map(({ title, body }) => (
                <Card key={title} gap="sm">
                    <Text role="heading" variant="heading">
                        {title}
                    </Text>
                    {body.split('\n').map((paragraph) => (
                        <Text key={paragraph} color="secondary">
                            {paragraph}
                        </Text>
                    ))}
                </Card>
            ))}
            {hotline ? (
                <MenuCard>
                    <MenuRow
                        icon="headset-outline"
                        title={t('askHotline')}
                        subtitle={formatPhoneNumber(hotline)}
                        onPress={() => callPhone(hotline)}
                    />
                </MenuCard>
            ) : null}
        </Screen>
    );
}

export function TermsScreen(): ReactNode {
    return <LegalDocument name="terms" icon="document-text-outline" />;
}

export function PrivacyScreen(): ReactNode {
    return <LegalDocument name="privacy" icon="shield-checkmark-outline" />;
}
