import {
    buildOrderExportFileName,
    businessRoutes,
    formatInVietnamTime,
    getVietnamDate,
    getVietnamMonth,
    getVietnamMonthRange,
    orderExportSchema,
    shiftMonth,
    type OrderExport
} from '@kho-zin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useForm } from '../../hooks/useForm';
import { useShareFile } from '../../hooks/useShareFile';
import { DateField } from '../form/DateField';
import { ChipRow, FilterChip, Row, Stack } from '../ui';
import { ExportCard } from './ExportCard';

const PERIODS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

function getPeriodDates(now: Date): Record<(typeof PERIODS)[number], OrderExport> {
    const today = getVietnamDate(now);
    const month = getVietnamMonth(now);
    const year = Number(formatInVietnamTime(now, 'yyyy'));
    const lastMonthEnd = getVietnamDate(getVietnamMonthRange(month).start.getTime() - 1);
    return {
        thisMonth: { from: `${month}-01`, to: today },
        lastMonth: { from: `${shiftMonth(month, -1)}-01`, to: lastMonthEnd },
        thisYear: { from: `${year}-01-01`, to: today },
        lastYear: { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` }
    };
}

export function OrderExportCard(): ReactNode {
    const { t } = useTranslation('business');
    const { isSharing, shareRoute } = useShareFile();
    const [periodDates] = useState(() => getPeriodDates(new Date()));
    const form = useForm({
        schema: orderExportSchema,
        initialValues: periodDates.thisMonth,
        onSubmit: (query) => shareRoute(buildOrderExportFileName(query), businessRoutes.exportOrders, { query })
    });
    const isJanuary = shallow(periodDates.thisYear, periodDates.thisMonth);
    const periods = PERIODS.filter((period) => !(isJanuary && period === 'thisYear'));
    return (
        <ExportCard
            icon="receipt-outline"
            tone="brand"
            title={t('exports.orders')}
            subtitle={t('exports.ordersHint')}
            button={{ label: t('exports.exportOrders'), isBusy: isSharing, onPress: form.submitForm }}
        >
            <ChipRow role="radiogroup">
                {periods.map((period) => (
                    <FilterChip
                        key={period}
                        role="radio"
                        label={t(`exports.periods.${period}`)}
                        isSelected={shallow(form.values, periodDates[period])}
                        onPress={() => void form.setValues(periodDates[period])}
                    />
                ))}
            </ChipRow>
            <Row wrap align="flex-start">
                {(['from', 'to'] as const).map((name) => (
                    <Stack key={name} flex style={styles.date}>
                        <DateField form={form} name={name} label={t(`exports.${name}`)} />
                    </Stack>
                ))}
            </Row>
        </ExportCard>
    );
}

const styles = StyleSheet.create({ date: { minWidth: 150 } });
