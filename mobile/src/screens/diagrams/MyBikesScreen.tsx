import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BikeFormSheet, type EditedBike } from '../../components/diagrams/BikeFormSheet';
import { ModelPickerSheet } from '../../components/diagrams/ModelPickerSheet';
import { SavedBikeCard } from '../../components/diagrams/SavedBikeCard';
import { Button, EmptyState, Notice, QueryView, Screen, ScreenHeader } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSavedBikes } from '../../hooks/useSavedBikes';
import type { ScreenProps } from '../../navigation/types';

export function MyBikesScreen({ route }: ScreenProps<'MyBikes'>): ReactNode {
    const { t } = useTranslation('diagrams');
    const user = useCurrentUser();
    const query = useSavedBikes();
    const [isPickingModel, setIsPickingModel] = useState(route.params?.isAdding ?? false);
    const [editedBike, setEditedBike] = useState<EditedBike | null>(null);

    return (
        <Screen
            header={<ScreenHeader title={t('bikes.title')} />}
            footer={<Button label={t('bikes.add')} icon="add" onPress={() => setIsPickingModel(true)} />}
            onRefresh={user ? query.refetch : undefined}
        >
            <QueryView query={query}>
                {(bikes) =>
                    bikes.length === 0 ? (
                        <EmptyState
                            icon="bookmark-outline"
                            title={t('bikes.emptyTitle')}
                            message={t('bikes.emptyMessage')}
                        />
                    ) : (
                        <>
                            {bikes.map((bike) => (
                                <SavedBikeCard key={bike.id} bike={bike} onEdit={() => setEditedBike(bike)} />
                            ))}
                            {!user && (
                                <Notice tone="neutral" icon="phone-portrait-outline" message={t('bikes.guestNotice')} />
                            )}
                        </>
                    )
                }
            </QueryView>
            {isPickingModel && (
                <ModelPickerSheet
                    onClose={() => setIsPickingModel(false)}
                    onSelect={(model) => {
                        setIsPickingModel(false);
                        setEditedBike({ model });
                    }}
                />
            )}
            {editedBike && <BikeFormSheet bike={editedBike} onClose={() => setEditedBike(null)} />}
        </Screen>
    );
}
