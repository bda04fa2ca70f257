import { formatModelYears, MIN_TOUCH_TARGET, spacing } from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePrimaryBike } from '../../hooks/useSavedBikes';
import { getBikeFit, type Fitment } from '../../utils/bikeFit';
import { BottomSheet, Button, Chip, Icon, MenuRow, Row, Stack, Text, Touchable } from '../ui';

const VISIBLE_MODEL_COUNT = 2;

const FIT_APPEARANCES = {
    fits: { icon: 'checkmark-circle', color: 'success' },
    fitsLine: { icon: 'information-circle', color: 'warning' },
    notListed: { icon: 'alert-circle', color: 'warning' },
    noBike: { icon: 'construct-outline', color: 'primary' }
} as const;

/** Says whether a part fits the primary bike, and lists the models that it fits. Renders nothing without fitment data. */
export function PartFitment({ modelLines, models }: Fitment): ReactNode {
    const { t } = useTranslation('diagrams');
    const navigation = useAppNavigation();
    const bike = usePrimaryBike();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    const isOwnModel = (code: string): number => Number(code === bike?.model.code);
    const entries = [
        ...[...models]
            .sort((first, second) => isOwnModel(second.code) - isOwnModel(first.code))
            .map((model) => ({
                key: model.code,
                title: `${model.name} ${formatModelYears(model)}`,
                value: model.code
            })),
        ...modelLines
            .filter((line) => !models.some((model) => model.modelLine === line))
            .map((line) => ({ key: line, title: line, value: undefined }))
    ];
    if (entries.length === 0) return null;

    const fit = bike ? getBikeFit(bike.model, { modelLines, models }) : 'noBike';
    const { icon, color } = FIT_APPEARANCES[fit];
    const bikeName = bike?.year ? `${bike.model.modelLine} ${bike.year}` : bike?.model.name;

    function openMyBikes(): void {
        setIsSheetOpen(false);
        navigation.navigate('MyBikes', { isAdding: !bike });
    }

    return (
        <>
            <Touchable onPress={() => setIsSheetOpen(true)} style={styles.summary}>
                <Row>
                    <Icon name={icon} size={18} color={color} />
                    <Text variant="subheading" weight="semibold" color={color} flex>
                        {t(`fitment.${fit}`, { bike: bikeName ?? '', line: bike?.model.modelLine ?? '' })}
                    </Text>
                </Row>
                <Row wrap gap="xs">
                    {entries.slice(0, VISIBLE_MODEL_COUNT).map(({ key, title }) => (
                        <Chip key={key} label={title} />
                    ))}
                    {entries.length > VISIBLE_MODEL_COUNT && (
                        <Chip label={t('fitment.more', { count: entries.length - VISIBLE_MODEL_COUNT })} />
                    )}
                </Row>
            </Touchable>
            <BottomSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                title={t('fitment.noBike')}
                footer={
                    <Button variant="tonal" label={t(bike ? 'bikes.manage' : 'bikes.addMine')} onPress={openMyBikes} />
                }
            >
                <Stack>
                    {entries.map(({ key, ...rowProps }) => (
                        <MenuRow key={key} icon="checkmark" tone="green" {...rowProps} />
                    ))}
                </Stack>
            </BottomSheet>
        </>
    );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm, minHeight: MIN_TOUCH_TARGET, paddingVertical: 10 } });
