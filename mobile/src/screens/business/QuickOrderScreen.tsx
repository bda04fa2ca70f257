import { MAX_ORDER_LINES, MAX_ORDER_LIST_BYTES, MAX_ORDER_LIST_LENGTH } from '@kho-zin/contract';
import { getStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Input } from '../../components/form';
import { Button, Card, MenuCard, MenuRow, Notice, Row, Screen, ScreenHeader, Stack, Text } from '../../components/ui';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDocumentPicker } from '../../hooks/useDocumentPicker';
import type { ScreenProps } from '../../navigation/types';
import { confirmAction } from '../../stores/dialogStore';
import { setOrderListText, useOrderListDraftStore } from '../../stores/orderListDraftStore';
import { showToast } from '../../stores/toastStore';
import { ReorderPreview } from './ListPreviewScreens';

// Android's file providers report CSV files under several types.
const ORDER_LIST_MIME_TYPES = [
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    'application/vnd.ms-excel',
    'text/csv',
    'text/comma-separated-values',
    'text/tab-separated-values',
    'text/plain'
];

function OrderListEditor({ text }: { text: string }): ReactNode {
    const { t } = useTranslation('business');
    const rowCount = text.match(/\S.*/g)?.length ?? 0;

    async function pasteText(): Promise<void> {
        const pastedText = await getStringAsync().catch(() => '');
        if (pastedText.trim() === '') showToast({ message: t('quickOrder.nothingToPaste') });
        else setOrderListText(`${text.trimEnd()}\n${pastedText}`.replace(/^\n/, ''));
    }

    async function confirmClear(): Promise<void> {
        const question = {
            title: t('quickOrder.clearTitle'),
            confirmLabel: t('quickOrder.clear'),
            isDestructive: true
        };
        if (await confirmAction(question)) setOrderListText('');
    }

    return (
        <Card>
            <Stack>
                <Text role="heading" variant="heading">
                    {t('quickOrder.heading')}
                </Text>
                <Text variant="small" color="secondary">
                    {t('quickOrder.instructions')}
                </Text>
            </Stack>
            <Input
                label={t('quickOrder.listLabel')}
                value={text}
                onChangeText={setOrderListText}
                placeholder={t('quickOrder.example')}
                hint={t('quickOrder.rowCount', { rowCount, maxRows: MAX_ORDER_LINES })}
                error={text.length > MAX_ORDER_LIST_LENGTH ? t('quickOrder.tooLong') : undefined}
                multiline
                autoCapitalize="characters"
                autoCorrect={false}
                style={styles.list}
            />
            <Row>
                <Button
                    flex
                    label={t('quickOrder.paste')}
                    icon="clipboard-outline"
                    variant="tonal"
                    size="medium"
                    onPress={pasteText}
                />
                {text !== '' && (
                    <Button
                        flex
                        label={t('quickOrder.clear')}
                        icon="trash-outline"
                        variant="tonal"
                        tone="neutral"
                        size="medium"
                        onPress={confirmClear}
                    />
                )}
            </Row>
        </Card>
    );
}

function OtherSources(): ReactNode {
    const { t } = useTranslation('business');
    const navigation = useAppNavigation();
    const pickDocument = useDocumentPicker();

    async function pickFile(): Promise<void> {
        const file = await pickDocument({ mimeTypes: ORDER_LIST_MIME_TYPES, maxBytes: MAX_ORDER_LIST_BYTES });
        if (file) navigation.navigate('FileListPreview', file);
    }

    return (
        <MenuCard title={t('quickOrder.otherSources')}>
            <MenuRow
                icon="grid-outline"
                tone="green"
                title={t('quickOrder.pickFile')}
                subtitle={t('quickOrder.pickFileHint')}
                onPress={pickFile}
            />
            <MenuRow
                icon="repeat"
                title={t('frequent.title')}
                subtitle={t('frequent.subtitle')}
                onPress={() => navigation.navigate('FrequentParts')}
            />
        </MenuCard>
    );
}

function OrderListEntry(): ReactNode {
    const { t } = useTranslation('business');
    const navigation = useAppNavigation();
    const { text, isRemainder } = useOrderListDraftStore();
    const footer = (
        <Button
            label={t('quickOrder.check')}
            isDisabled={text.trim() === '' || text.length > MAX_ORDER_LIST_LENGTH}
            onPress={() => navigation.navigate('TextListPreview')}
        />
    );
    return (
        <Screen header={<ScreenHeader title={t('quickOrder.title')} />} footer={footer}>
            {isRemainder && <Notice tone="amber" message={t('quickOrder.remainder')} />}
            <OrderListEditor text={text} />
            <OtherSources />
        </Screen>
    );
}

export function QuickOrderScreen({ route }: ScreenProps<'QuickOrder'>): ReactNode {
    const orderId = route.params?.orderId;
    return orderId ? <ReorderPreview key={orderId} orderId={orderId} /> : <OrderListEntry />;
}

const styles = StyleSheet.create({ list: { minHeight: 176 } });
