import { PAY_METHOD_LABELS, payMethodSchema, type PayMethod } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderDraft } from '../../hooks/orders/useCheckout';
import { useLanguage } from '../../hooks/useLanguage';
import { ChoiceCard, Notice, Row, type IconName } from '../ui';

const PAY_METHOD_ICONS: Record<PayMethod, IconName> = { vietqr: 'qr-code-outline', cod: 'cash-outline' };

interface PayMethodChoiceProps {
    drafts: OrderDraft[];
    value: PayMethod;
    onChange: (payMethod: PayMethod) => void;
}

export function PayMethodChoice({ drafts, value, onChange }: PayMethodChoiceProps): ReactNode {
    const { t } = useTranslation('orders');
    const language = useLanguage();
    const codOnlyNames = drafts.filter(({ store }) => !store.acceptsVietQr).map(({ store }) => store.name);
    const codOnlyText = t('checkout.codOnly', { names: codOnlyNames.join(', ') });
    return (
        <>
            <Row align="stretch" role="radiogroup" aria-label={t('checkout.payMethod')}>
                {payMethodSchema.options.map((payMethod) => (
                    <ChoiceCard
                        key={payMethod}
                        isCompact
                        icon={PAY_METHOD_ICONS[payMethod]}
                        title={PAY_METHOD_LABELS[payMethod][language]}
                        subtitle={t(`checkout.${payMethod}`)}
                        isSelected={payMethod === value}
                        isDisabled={payMethod === 'vietqr' && codOnlyNames.length > 0}
                        onPress={() => onChange(payMethod)}
                    />
                ))}
            </Row>
            {codOnlyNames.length > 0 && (
                <Notice
                    message={
                        codOnlyNames.length < drafts.length
                            ? `${codOnlyText} ${t('checkout.codOnlyHint')}`
                            : codOnlyText
                    }
                />
            )}
        </>
    );
}
