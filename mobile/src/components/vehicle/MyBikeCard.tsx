import { formatModelYears, type SavedBike } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button, Card, Row, Stack, Text, Touchable, type ButtonAction } from '../ui';
import { BikeImage } from './BikeImage';

const INVITATION_PICTURE = { modelLine: '', bodyStyle: 'sport_scooter', imageUrl: null } as const;

/** The primary bike with a shortcut to its diagrams, or an invitation to save one. */
export function MyBikeCard({ bike }: { bike: SavedBike | null }): ReactNode {
    const { t } = useTranslation('diagrams');
    const navigation = useAppNavigation();

    function getAction(): ButtonAction {
        if (!bike)
            return {
                label: t('bikes.add'),
                icon: 'add',
                onPress: () => navigation.navigate('MyBikes', { isAdding: true })
            };
        const { code, diagramCount, modelLine } = bike.model;
        if (diagramCount === 0)
            return {
                label: t('findParts'),
                icon: 'search',
                onPress: () => navigation.navigate('Search', { modelLine })
            };
        return {
            label: t('bikes.viewDiagrams', { count: diagramCount }),
            icon: 'layers-outline',
            onPress: () => navigation.navigate('DiagramGroups', { modelCode: code })
        };
    }

    return (
        <Card variant="gold" padding="none" testID="my-bike-card">
            <Row gap="xs" style={styles.content}>
                <Stack align="flex-start" style={styles.details}>
                    <Text variant="overline" color="gold" numberOfLines={1}>
                        {bike?.nickname || t('bikes.title')}
                    </Text>
                    <Text variant="title" numberOfLines={2}>
                        {bike ? bike.model.name : t('bikes.invitationTitle')}
                    </Text>
                    <Text variant="caption" color="secondary">
                        {bike
                            ? t('modelCaption', {
                                  years: bike.year ?? formatModelYears(bike.model),
                                  code: bike.model.code
                              })
                            : t('bikes.invitation')}
                    </Text>
                    <Button size="medium" {...getAction()} style={styles.action} />
                </Stack>
                <Touchable
                    aria-label={t('bikes.manage')}
                    onPress={() => navigation.navigate('MyBikes')}
                    style={styles.picture}
                >
                    <BikeImage {...(bike?.model ?? INVITATION_PICTURE)} />
                </Touchable>
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    content: { paddingVertical: 12, paddingLeft: 16, paddingRight: 10 },
    details: { flex: 1, minWidth: 152 },
    action: { marginTop: 6 },
    picture: { flex: 1, maxWidth: 200 }
});
