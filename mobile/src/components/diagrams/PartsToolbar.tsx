import { spacing } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { DiagramSelection } from '../../hooks/useDiagramSelection';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { createStyles } from '../../hooks/useTheme';
import { TierChip } from '../product';
import { Button, IconButton, Row, Text } from '../ui';

export function PartsToolbar({ partCount, state }: { partCount: number; state: DiagramSelection }): ReactNode {
    const { t } = useTranslation('diagrams');
    const styles = useStyles();
    const tier = useCurrentUser()?.tier ?? 'RETAIL';
    const isNarrow = useIsNarrowWindow();
    const selectAction = { label: t('rows.selectMany'), onPress: state.openChecklist };
    return (
        <Row style={styles.bar}>
            <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
                {state.checklist
                    ? t('rows.selectedCount', { count: state.checklist.lines.length })
                    : t('partCount', { count: partCount })}
            </Text>
            {state.checklist ? (
                <>
                    <Button label={t('rows.selectAll')} variant="tonal" size="small" onPress={state.checkAll} />
                    <Button label={t('rows.cancel')} variant="text" size="small" onPress={state.closeChecklist} />
                </>
            ) : (
                <>
                    <Row style={styles.tier}>
                        <TierChip tier={tier} />
                    </Row>
                    {isNarrow ? (
                        <IconButton {...selectAction} icon="checkbox-outline" color="brand" />
                    ) : (
                        <Button {...selectAction} variant="text" size="small" />
                    )}
                </>
            )}
        </Row>
    );
}

const useStyles = createStyles(({ colors }) => ({
    bar: {
        minHeight: 48,
        paddingHorizontal: spacing.lg,
        borderTopWidth: 1,
        borderBottomWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface
    },
    title: { flexGrow: 1, flexShrink: 0 },
    tier: { flexShrink: 1 }
}));
