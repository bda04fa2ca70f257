import { getVietnamDate, palette, VIETNAM_TIME_ZONE, type Language } from '@kho-zin/contract';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';

/** Dates are Vietnam days, as YYYY-MM-DD. */
export interface CalendarProps {
    date: string;
    language: Language;
    accessibilityLabel: string;
    onSelect: (date: string) => void;
    onDismiss: () => void;
}

function getPickerOptions({ date, onSelect, onDismiss }: CalendarProps) {
    return {
        mode: 'date' as const,
        value: new Date(date),
        timeZoneName: VIETNAM_TIME_ZONE,
        onValueChange: (_event: unknown, value: Date) => onSelect(getVietnamDate(value)),
        onDismiss
    };
}

/** Opens once per mount; the declarative component would reset the open dialog on every render. */
function CalendarDialog(props: CalendarProps): ReactNode {
    const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(getPickerOptions(props)));
    useEffect(() => {
        openDialog();
        return () => void DateTimePickerAndroid.dismiss('date');
    }, []);
    return null;
}

function InlineCalendar(props: CalendarProps): ReactNode {
    return (
        <DateTimePicker
            {...getPickerOptions(props)}
            display="inline"
            locale={props.language}
            accentColor={palette.brandBright}
            accessibilityLabel={props.accessibilityLabel}
        />
    );
}

/** The system's date picker: an inline calendar on iOS, and on Android a dialog that is open while mounted. */
export const NativeCalendar = Platform.OS === 'android' ? CalendarDialog : InlineCalendar;
