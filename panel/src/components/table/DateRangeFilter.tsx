import { getVietnamDate } from '@kho-zin/contract';
import { DatePickerInput, type DatePickerPreset } from '@mantine/dates';
import dayjs, { type Dayjs } from 'dayjs';
import { useState, type ReactElement } from 'react';
import { IoCalendarOutline } from 'react-icons/io5';
import type { DateRange, FilterProps } from '../../hooks/useTableState';

const CALENDAR_LABELS = {
    previousMonth: 'Lùi một tháng',
    nextMonth: 'Tiến một tháng',
    previousYear: 'Lùi một năm',
    nextYear: 'Tiến một năm'
};

function createPreset(label: string, firstDay: Dayjs, lastDay: Dayjs): DatePickerPreset<'range'> {
    return { label, value: [firstDay.format('YYYY-MM-DD'), lastDay.format('YYYY-MM-DD')] };
}

function createPresets(): DatePickerPreset<'range'>[] {
    const today = dayjs(getVietnamDate(Date.now()));
    const previousMonth = today.subtract(1, 'month');
    return [
        createPreset('Hôm nay', today, today),
        createPreset('7 ngày qua', today.subtract(6, 'day'), today),
        createPreset('30 ngày qua', today.subtract(29, 'day'), today),
        createPreset('Tháng này', today.startOf('month'), today),
        createPreset('Tháng trước', previousMonth.startOf('month'), previousMonth.endOf('month'))
    ];
}

interface DateRangeFilterProps extends FilterProps<DateRange> {
    label?: string;
    isClearable?: boolean;
}

export function DateRangeFilter({
    label = 'Khoảng ngày',
    isClearable = true,
    value,
    onChange
}: DateRangeFilterProps): ReactElement {
    // A range with only its first day is not reported, so the list does not reload in the middle of a selection.
    const [partialRange, setPartialRange] = useState<DateRange | null>(null);

    function changeRange(range: DateRange): void {
        const [firstDay, lastDay] = range;
        const isPartial = firstDay !== null && lastDay === null;
        const isAbandoned = firstDay === null && partialRange !== null;
        setPartialRange(isPartial ? range : null);
        if (!isPartial && !isAbandoned) onChange(range);
    }

    return (
        <DatePickerInput
            type="range"
            aria-label={label}
            placeholder={label}
            ariaLabels={CALENDAR_LABELS}
            allowSingleDateInRange
            clearable={isClearable}
            presets={createPresets()}
            monthLabelFormat="[Tháng] M/YYYY"
            leftSection={<IoCalendarOutline size={18} />}
            leftSectionPointerEvents="none"
            miw={160}
            value={partialRange ?? value}
            onChange={changeRange}
        />
    );
}
