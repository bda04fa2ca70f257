import { formatModelYears, spacing, type SavedBike } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBikeActions } from '../../hooks/useBikeActions';
import { useErrorText } from '../../hooks/useErrorText';
import { confirmAction } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';
import { Button, Card, Chip, Divider, Icon, IconButton, Row, Stack, Text } from '../ui';
import { BikeImage } from '../vehicle';

export function SavedBikeCard({ bike, onEdit }: { bike: SavedBike; onEdit: () => void }): ReactNode {
    const { t } = useTranslation('diagrams');
    const navigation = useAppNavigation();
    const getErrorText = useErrorText();
    const { saveBike, deleteBike } = useBikeActions();
    const { model } = bike;
    const name = bike.nickname || model.name;
    const showError = (error: unknown): void => showToast({ tone: 'error', message: getErrorText(error) });

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('bikes.deleteTitle', { name }),
            confirmLabel: t('bikes.deleteConfirm'),
            isDestructive: true
        });
        if (isConfirmed) await deleteBike(bike.id).catch(showError);
    }

    const footer = (
        <>
            <Divider />
            <Row gap="none" style={styles.actions}>
                <Row flex>
                    {bike.isPrimary ? (
                        <Chip tone="gold" icon="star" label={t('bikes.primary')} />
                    ) : (
                        <Button
                            variant="text"
                            size="small"
                            icon="star-outline"
                            label={t('bikes.makePrimary')}
                            onPress={() => void saveBike({ ...bike, isPrimary: true }).catch(showError)}
                        />
                    )}
                </Row>
                <IconButton
                    icon="create-outline"
                    size={34}
                    color="secondary"
                    label={t('bikes.edit', { name })}
                    onPress={onEdit}
                />
                <IconButton
                    icon="trash-outline"
                    size={34}
                    color="secondary"
                    label={t('bikes.delete', { name })}
                    onPress={confirmDeletion}
                />
            </Row>
        </>
    );
    return (
        <Card
            variant={bike.isPrimary ? 'gold' : 'plain'}
            footer={footer}
            onPress={() => navigation.navigate('DiagramGroups', { modelCode: model.code })}
        >
            <Row gap="md">
                <BikeImage {...model} width="34%" />
                <Stack flex>
                    <Text variant="heading" numberOfLines={2}>
                        {name}
                    </Text>
                    {bike.nickname ? (
                        <Text variant="label" color="secondary">
                            {model.name}
                        </Text>
                    ) : null}
                    <Text variant="caption" color="secondary">
                        {t('modelCaption', { years: bike.year ?? formatModelYears(model), code: model.code })}
                    </Text>
                </Stack>
                <Icon name="chevron-forward" size={18} color="muted" />
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({ actions: { paddingLeft: spacing.lg, paddingRight: spacing.sm } });
