import {
    accountRoutes,
    authRoutes,
    BUSINESS_TYPE_LABELS,
    BUSINESS_TYPES,
    spacing,
    type BusinessType
} from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BUSINESS_GROUPS, GROUPS_BY_BUSINESS_TYPE } from '../../components/business';
import { Button, ChoiceCard, Screen, ScreenHeader, Stack, Text, type IconName } from '../../components/ui';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/types';

const TYPE_ICONS: Record<BusinessType, IconName> = {
    self_repairer: 'person-outline',
    mechanic: 'build-outline',
    garage: 'construct-outline',
    showroom: 'key-outline',
    retail_shop: 'storefront-outline',
    wholesale_shop: 'cube-outline',
    distributor_level_3: 'truck',
    distributor_level_2: 'git-network-outline',
    distributor_level_1: 'business-outline',
    service_shop: 'ribbon-outline'
};

function TypeChoices({
    value,
    onChange
}: {
    value: BusinessType | null;
    onChange: (type: BusinessType) => void;
}): ReactNode {
    const { t } = useTranslation('business');
    const language = useLanguage();
    return (
        <Stack role="radiogroup" gap="lg">
            {BUSINESS_GROUPS.map((group) => (
                <Stack key={group} gap="sm">
                    <Text variant="overline" color="muted">
                        {t(`type.groups.${group}`)}
                    </Text>
                    {BUSINESS_TYPES.filter((type) => GROUPS_BY_BUSINESS_TYPE[type] === group).map((type) => (
                        <ChoiceCard
                            key={type}
                            icon={TYPE_ICONS[type]}
                            title={BUSINESS_TYPE_LABELS[type][language]}
                            subtitle={t(`type.descriptions.${type}`)}
                            isSelected={type === value}
                            onPress={() => onChange(type)}
                        />
                    ))}
                </Stack>
            ))}
        </Stack>
    );
}

export function BusinessTypeScreen({ route, navigation }: ScreenProps<'BusinessType'>): ReactNode {
    const { t } = useTranslation('business');
    const isOnboarding = route.params?.isOnboarding ?? false;
    const savedType = useCurrentUser()?.businessType ?? null;
    const [chosenType, setChosenType] = useState<BusinessType | null>(null);
    const businessType = chosenType ?? savedType;
    const saveType = useApiMutation(accountRoutes.updateProfile, { invalidates: [authRoutes.getCurrentUser] });
    const closeScreen = (): void => navigation.goBack();

    const skipButton = isOnboarding && (
        <Button label={t('type.skip')} variant="text" size="small" onPress={closeScreen} style={styles.skip} />
    );
    return (
        <Screen
            gap="lg"
            header={
                <ScreenHeader title={t('type.title')} leading={isOnboarding ? 'none' : 'back'} right={skipButton} />
            }
            footer={
                <Button
                    label={t(isOnboarding ? 'type.continue' : 'type.save')}
                    isBusy={saveType.isPending}
                    isDisabled={businessType === null}
                    onPress={() => saveType.mutate({ body: { businessType } }, { onSuccess: closeScreen })}
                />
            }
        >
            <Stack gap="xs">
                <Text role="heading" variant="headline">
                    {t('type.question')}
                </Text>
                <Text color="secondary">{t('type.purpose')}</Text>
            </Stack>
            <TypeChoices value={businessType} onChange={setChosenType} />
        </Screen>
    );
}

const styles = StyleSheet.create({ skip: { marginRight: spacing.sm } });
