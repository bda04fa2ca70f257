import { formatDate, formatMoney, spacing, type Invoice, type InvoiceStatus, type Tone } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button, Card, Chip, CopyButton, Notice, Row, Stack, Text, ValueRow } from '../ui';

const STATUS_TONES: Record<InvoiceStatus, Tone> = { draft: 'amber', signed: 'green', cancelled: 'red' };

function InvoiceBuyer({ buyer }: Pick<Invoice, 'buyer'>): ReactNode {
    const { t } = useTranslation('invoices');
    return (
        <Card variant="inset" padding="md" gap="none">
            <Text variant="label" selectable>
                {buyer.company}
            </Text>
            <Row gap="md">
                <Text variant="caption" color="secondary" shrink>
                    {t('taxCode')}: {buyer.taxCode}
                </Text>
                <CopyButton text={buyer.taxCode} name={t('taxCode')} variant="icon" />
            </Row>
            <Text variant="caption" color="secondary" selectable>
                {buyer.address}
            </Text>
        </Card>
    );
}

function InvoiceFigures({ invoice }: { invoice: Invoice }): ReactNode {
    const { t } = useTranslation('invoices');
    const { signedSeries, signedNumber, vatAmount, pointsUsed } = invoice;
    const grossAmount = invoice.subtotal + invoice.shippingFee;
    return (
        <Stack gap="xs">
            {signedNumber !== null && (
                <ValueRow label={t('number')} value={[signedSeries, signedNumber].filter(Boolean).join(' · ')} />
            )}
            <ValueRow label={t('netAmount')} value={formatMoney(grossAmount - vatAmount)} />
            <ValueRow label={t('vatAmount')} value={formatMoney(vatAmount)} />
            <ValueRow label={t('grossAmount')} value={formatMoney(grossAmount)} isTotal />
            {pointsUsed > 0 && (
                <ValueRow label={t('pointsUsed')} value={formatMoney(pointsUsed)} valueColor="success" />
            )}
        </Stack>
    );
}

function InvoiceDocuments({ invoice }: { invoice: Invoice }): ReactNode {
    const { t } = useTranslation('invoices');
    const navigation = useAppNavigation();
    const documents = [
        { title: t('signedDocument'), documentUrl: invoice.signedDocumentUrl, icon: 'shield-checkmark-outline' },
        { title: t('draftDocument'), documentUrl: invoice.draftDocumentUrl, icon: 'document-text-outline' }
    ] as const;
    return documents.map(
        ({ title, documentUrl, icon }) =>
            documentUrl !== null && (
                <Button
                    key={documentUrl}
                    label={title}
                    icon={icon}
                    variant="tonal"
                    size="small"
                    onPress={() => navigation.navigate('DocumentViewer', { title, documentUrl })}
                />
            )
    );
}

interface InvoiceCardProps {
    invoice: Invoice;
    title: string;
    /** Further buttons, beside those that open the documents. */
    children?: ReactNode;
    footer?: ReactNode;
}

export function InvoiceCard({ invoice, title, children, footer }: InvoiceCardProps): ReactNode {
    const { t } = useTranslation('invoices');
    const { status, signedNumber } = invoice;
    return (
        <Card edgeTone={STATUS_TONES[status]} padding="none" footer={footer} testID="invoice-card">
            <Stack gap="sm" style={styles.content}>
                <Row align="flex-start">
                    <Stack flex>
                        <Text role="heading" variant="subheading">
                            {title}
                        </Text>
                        <Text variant="caption" color="muted">
                            {t('deliveredOn', { date: formatDate(invoice.createdAt) })}
                        </Text>
                    </Stack>
                    <Chip label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
                </Row>
                <InvoiceBuyer buyer={invoice.buyer} />
                <InvoiceFigures invoice={invoice} />
                {status === 'cancelled' && (
                    <Notice tone="amber" message={t(signedNumber ? 'cancelledSigned' : 'cancelledDraft')} />
                )}
                <Row wrap style={styles.buttons}>
                    <InvoiceDocuments invoice={invoice} />
                    {children}
                </Row>
            </Stack>
        </Card>
    );
}

const styles = StyleSheet.create({
    content: { padding: spacing.md, paddingLeft: spacing.lg, paddingBottom: spacing.sm },
    buttons: { rowGap: 0 }
});
