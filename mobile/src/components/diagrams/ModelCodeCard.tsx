import { formatModelYears, type ModelCode } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, Icon, Row, Stack, Text } from '../ui';
import { BikeImage } from '../vehicle';

interface ModelCodeCardProps {
    model: ModelCode;
    isSaved: boolean;
    onPress: (model: ModelCode) => void;
}

export function ModelCodeCard({ model, isSaved, onPress }: ModelCodeCardProps): ReactNode {
    const { t } = useTranslation('diagrams');
    return (
        <Card padding="md" onPress={() => onPress(model)}>
            <Row gap="md">
                <BikeImage {...model} width="28%" />
                <Stack flex gap="xs">
                    <Stack>
                        <Text variant="heading">{model.name}</Text>
                        <Text variant="small" color="secondary">
                            {t('modelCaption', { years: formatModelYears(model), code: model.code })}
                        </Text>
                    </Stack>
                    <Row wrap gap="xs">
                        {model.engineCc !== null && (
                            <Chip shape="tag" label={t('models.engine', { cc: model.engineCc })} />
                        )}
                        {model.diagramCount > 0 && (
                            <Chip shape="tag" tone="brand" label={t('diagramCount', { count: model.diagramCount })} />
                        )}
                        {isSaved && <Chip shape="tag" tone="gold" label={t('models.mine')} />}
                    </Row>
                </Stack>
                <Icon name="chevron-forward" size={18} color="muted" />
            </Row>
        </Card>
    );
}
