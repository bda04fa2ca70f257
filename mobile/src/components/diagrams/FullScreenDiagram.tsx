import type { DiagramDetail } from '@kho-zin/contract';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { DiagramSelection } from '../../hooks/useDiagramSelection';
import { AppModal, Divider, Screen, ScreenHeader, Stack, Text } from '../ui';
import { CalloutRows } from './CalloutRows';
import { DiagramCanvas } from './DiagramCanvas';
import { ChecklistFooter } from './DiagramFooter';
import type { PartRowHandlers } from './PartRow';

/** At scale 1 a landscape drawing would be no larger on an upright phone than it is above the list. */
const INITIAL_SCALE = 2;

interface FullScreenDiagramProps extends Omit<PartRowHandlers, 'onSelect'> {
    diagram: DiagramDetail;
    state: DiagramSelection;
    onClose: () => void;
}

export function FullScreenDiagram({ diagram, state, onClose, ...handlers }: FullScreenDiagramProps): ReactNode {
    const { t } = useTranslation('diagrams');
    const { selection, checklist } = state;
    const rows = diagram.rows.filter(({ no }) => no === selection?.no);
    return (
        <AppModal label={diagram.group} onRequestClose={onClose}>
            {/* The modal covers the tab bar, so the screen must clear the home indicator itself. */}
            <BottomTabBarHeightContext value={undefined}>
                <Screen
                    isScrollable={false}
                    header={
                        <ScreenHeader
                            title={diagram.group}
                            subtitle={`${diagram.modelName} · ${diagram.modelCode}`}
                            leading="close"
                            onBack={onClose}
                        />
                    }
                >
                    <DiagramCanvas
                        diagram={diagram}
                        state={state}
                        initialScale={INITIAL_SCALE}
                        action={{ icon: 'contract', label: t('viewer.exitFullScreen'), onPress: onClose }}
                        style={styles.canvas}
                    />
                    <Divider />
                    {selection && rows.length > 0 ? (
                        <ScrollView alwaysBounceVertical={false} style={styles.rows}>
                            <CalloutRows
                                no={selection.no}
                                rows={rows}
                                isSelected
                                checklist={checklist}
                                onSelect={state.selectInList}
                                {...handlers}
                            />
                        </ScrollView>
                    ) : (
                        <Stack padding="xl">
                            <Text variant="small" color="muted" align="center">
                                {t('viewer.hint')}
                            </Text>
                        </Stack>
                    )}
                    {checklist && <ChecklistFooter checklist={checklist} onAdded={state.closeChecklist} />}
                </Screen>
            </BottomTabBarHeightContext>
        </AppModal>
    );
}

const styles = StyleSheet.create({ canvas: { flex: 1 }, rows: { flexGrow: 0, maxHeight: '35%' } });
