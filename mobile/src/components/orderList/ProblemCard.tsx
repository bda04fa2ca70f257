import type { OrderListProblem } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconCircle, Row, Stack, Text } from '../ui';

export function ProblemCard({ problem: { row, column, reason, text } }: { problem: OrderListProblem }): ReactNode {
    const { t } = useTranslation('business');
    return (
        <Card padding="md" testID="order-list-problem">
            <Row gap="md">
                <IconCircle icon={column === 'code' ? 'help' : 'alert'} tone="red" size={44} />
                <Stack flex>
                    <Text variant="subheading" weight="semibold" numberOfLines={2}>
                        {text.replaceAll('\t', '  ')}
                    </Text>
                    <Text variant="caption" color="muted">
                        {t('preview.cell', { row, column: t(`preview.columns.${column}`) })}
                    </Text>
                    <Text variant="caption" weight="semibold" color="danger">
                        {t(`preview.reasons.${reason}`)}
                    </Text>
                </Stack>
            </Row>
        </Card>
    );
}
