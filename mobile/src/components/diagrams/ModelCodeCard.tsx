import { formatModelYears, type ModelCode } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { Card, Chip, Icon, Row, Stack, Text } from '../ui';
import { BikeImage } from '../vehicle';

interface ModelCodeCardProps {
    model: ModelCode;
    isSaved: boolean;
    onPress: (model: ModelCode) => void;
}

export function ModelCodeCard({ model, isSaved, onPress }: ModelCodeCardProps): ReactNode {
    const { t } = useTranslation('diagrams');
    const isNarrow = useIsNarrowWindow();
    return (
        <Card padding="md" onPress={() => onPress(model)}>
            <Row gap="md">
                <BikeImage {...model} width={isNarrow ? 60 : 96} />
                <Stack flex gap="xs">
                    <Stack>
                        {isSaved && (
                            <Text variant="overline" color="gold">
                                {t('models.mine')}
                            </Text>
                        )}
                        <Text variant="heading">{model.name}</Text>
                        <Text variant="small" color="secondary">
                            {t('models.years', { years: formatModelYears(model) })}
                            {model.engineCc !== null && ` · ${model.engineCc}\u00a0cc`}
                        </Text>
                    </Stack>
                    <Row wrap gap="xs">
                        <Chip shape="tag" label={t('models.code', { code: model.code })} />
                        {model.diagramCount > 0 && (
                            <Chip shape="tag" tone="brand" label={t('diagramCount', { count: model.diagramCount })} />
                        )}
                    </Row>
                </Stack>
                <Icon name="chevron-forward" size={18} color="muted" />
            </Row>
        </Card>
    );
}
