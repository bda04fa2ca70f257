import type { Product } from '@kho-zin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, SectionHeader, Text, ValueRow } from '../ui';

const ASSURANCES = [
    { key: 'delivery', icon: 'truck' },
    { key: 'invoice', icon: 'document-text-outline' },
    { key: 'support', icon: 'call-outline' }
] as const;

export function ProductFacts({ product }: { product: Product }): ReactNode {
    const { t } = useTranslation('catalog');
    const facts = [
        { label: t('editor.brand'), value: product.brand },
        { label: t('editor.unit'), value: product.unit },
        { label: t('product.sku'), value: product.sku },
        { label: t('editor.barcode'), value: product.barcode ?? '' }
    ].filter((fact) => fact.value !== '');
    return (
        <>
            <Row wrap justify="space-around">
                {ASSURANCES.map(({ key, icon }) => (
                    <Row key={key} gap="xs">
                        <Icon name={icon} size={14} color="gold" />
                        <Text shrink variant="caption" weight="medium" color="secondary">
                            {t(`product.assurances.${key}`)}
                        </Text>
                    </Row>
                ))}
            </Row>
            <Card gap="sm">
                <SectionHeader title={t('product.details')} />
                {facts.map((fact) => (
                    <ValueRow key={fact.label} {...fact} />
                ))}
                {product.description !== '' && <Text color="secondary">{product.description}</Text>}
            </Card>
        </>
    );
}
