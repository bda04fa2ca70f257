import { BATCH_STATUS_TONES, ORDER_REASON_PRESETS, orderRoutes, type Batch, type Order } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBatchActions, type BatchCommand } from '../../hooks/orders/useBatchActions';
import { useOrderMutation } from '../../hooks/orders/useOrderMutation';
import { useLanguage } from '../../hooks/useLanguage';
import { ReasonSheet } from '../form';
import { BatchCard } from '../orders';
import { BottomSheet, CardAction, IconButton, MenuRow, Row, Stack, type IconName } from '../ui';
import { HandoverButtons } from './HandoverButtons';
import { PaymentRecordSheet } from './PaymentRecordSheet';
import { ShipBatchSheet } from './ShipBatchSheet';

/** The first command that the batch allows is its next step; the others go into its menu. */
const COMMANDS: { name: BatchCommand; icon: IconName; isDestructive?: boolean }[] = [
    { name: 'ship', icon: 'truck' },
    { name: 'deliver', icon: 'flag-outline' },
    { name: 'record_cash', icon: 'cash-outline' },
    { name: 'edit', icon: 'create-outline' },
    { name: 'return', icon: 'arrow-undo-outline', isDestructive: true },
    { name: 'delete', icon: 'trash-outline', isDestructive: true }
];

function ReturnBatchSheet({ batch: { id, number }, onClose }: { batch: Batch; onClose: () => void }): ReactNode {
    const { t } = useTranslation('dealer');
    const language = useLanguage();
    const returnBatch = useOrderMutation(orderRoutes.returnBatch, {
        successMessage: t('return.done', { number }),
        silentErrors: 'all'
    });
    return (
        <ReasonSheet
            isOpen
            onClose={onClose}
            title={t('batch.return', { number })}
            subtitle={t('return.hint')}
            submitLabel={t('return.submit')}
            presets={ORDER_REASON_PRESETS.returnBatch.map((preset) => preset[language])}
            onSubmit={(reason) => returnBatch.mutateAsync({ params: { id }, body: { reason } })}
        />
    );
}

export function DealerBatchCard({ order, batch }: { order: Order; batch: Batch }): ReactNode {
    const { t } = useTranslation('dealer');
    const { sheet, isBusy, runCommand, openMenu, closeSheet } = useBatchActions(batch);
    const { number } = batch;
    const [nextCommand, ...menuCommands] = COMMANDS.filter(({ name }) => batch.actions.includes(name));
    const footer = nextCommand && (
        <CardAction
            label={t(`batch.${nextCommand.name}`, { number })}
            tone={BATCH_STATUS_TONES[batch.status]}
            isBusy={isBusy}
            onPress={() => runCommand(nextCommand.name)}
        />
    );
    return (
        <>
            <BatchCard order={order} batch={batch} footer={footer}>
                <Row gap="none" align="flex-start">
                    <Row flex wrap style={styles.buttons}>
                        <HandoverButtons order={order} batch={batch} />
                    </Row>
                    {menuCommands.length > 0 && (
                        <IconButton
                            icon="ellipsis-horizontal"
                            label={t('batch.menu', { number })}
                            variant="tonal"
                            tone="neutral"
                            size={32}
                            onPress={openMenu}
                        />
                    )}
                </Row>
            </BatchCard>
            <BottomSheet isOpen={sheet === 'menu'} onClose={closeSheet} title={t('batch.menu', { number })}>
                <Stack>
                    {menuCommands.map(({ name, icon, isDestructive }) => (
                        <MenuRow
                            key={name}
                            icon={icon}
                            tone={isDestructive ? 'red' : undefined}
                            title={t(`batch.${name}`, { number })}
                            onPress={() => runCommand(name)}
                        />
                    ))}
                </Stack>
            </BottomSheet>
            {sheet === 'ship' && <ShipBatchSheet batch={batch} onClose={closeSheet} />}
            {sheet === 'return' && <ReturnBatchSheet batch={batch} onClose={closeSheet} />}
            {sheet === 'record_cash' && (
                <PaymentRecordSheet order={order} batch={batch} action="record_cash" onClose={closeSheet} />
            )}
        </>
    );
}

const styles = StyleSheet.create({ buttons: { rowGap: 0 } });
