import { getVietnamDate, palette, VIETNAM_TIME_ZONE, type Language } from '@kho-zin/contract';
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

/** Dates are Vietnam days, as YYYY-MM-DD. */
export interface CalendarProps {
    date: string;
    language: Language;
    accessibilityLabel: string;
    onSelect: (date: string) => void;
    onDismiss: () => void;
}

/** The system's date picker: an inline calendar on iOS, and on Android a dialog that is open while mounted. */
export function NativeCalendar({ date, language, accessibilityLabel, onSelect, onDismiss }: CalendarProps): ReactNode {
    return (
        <DateTimePicker
            mode="date"
            display={Platform.OS === 'ios' ? 'inline' : 'default'}
            value={new Date(date)}
            timeZoneName={VIETNAM_TIME_ZONE}
            locale={language}
            accentColor={palette.brandBright}
            accessibilityLabel={accessibilityLabel}
            onValueChange={(_event, value) => onSelect(getVietnamDate(value))}
            onDismiss={onDismiss}
        />
    );
}
