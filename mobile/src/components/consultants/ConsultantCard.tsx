import { gradients, palette, radii, spacing, type Consultant } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CallButton } from '../partners/CallButton';
import { DetailLine } from '../partners/DetailLine';
import { Card, Gradient, Icon, Row, Stack, Text } from '../ui';
import { LaurelWreath } from './LaurelWreath';

export function ConsultantCard({ consultant }: { consultant: Consultant }): ReactNode {
    const { name, specialty, workingHours } = consultant;
    return (
        <Card testID="consultant-card" variant="gold">
            <Row gap="md" align="flex-start">
                <Gradient colors={gradients.brand} style={styles.medal}>
                    <LaurelWreath size={52}>
                        <Icon name="headset" size={18} color="goldOnBrand" />
                    </LaurelWreath>
                </Gradient>
                <Stack flex gap="xs">
                    <Text variant="heading">{name}</Text>
                    <Text variant="small" weight="medium" color="gold">
                        {specialty}
                    </Text>
                    {workingHours !== '' && <DetailLine icon="time-outline" text={workingHours} />}
                </Stack>
            </Row>
            <CallButton contact={consultant} variant="gold" />
        </Card>
    );
}

const styles = StyleSheet.create({
    medal: {
        padding: spacing.xs,
        overflow: 'hidden',
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: palette.gold
    }
});
