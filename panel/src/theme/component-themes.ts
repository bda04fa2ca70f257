import type { MantineThemeComponents } from '@mantine/core';
import controlClasses from './controls.module.css';
import fieldClasses from './fields.module.css';

const NOTHING_FOUND_MESSAGE = 'Không tìm thấy';
const CLOSE_BUTTON_PROPS = { 'aria-label': 'Đóng' };
const DATE_FORMAT = 'DD/MM/YYYY';

/** Default props and classes that give plain Mantine components the product's look and language. */
export const componentThemes: MantineThemeComponents = {
    ActionIcon: { defaultProps: { variant: 'light', color: 'gray', size: 32, radius: 'sm' } },
    Anchor: { defaultProps: { fw: 600 } },
    Badge: {
        defaultProps: { variant: 'light' },
        classNames: { root: controlClasses.badge, label: controlClasses.badgeLabel }
    },
    Button: { classNames: { root: controlClasses.button, label: controlClasses.buttonLabel } },
    Checkbox: { defaultProps: { radius: 'xs' } },
    DateInput: { defaultProps: { valueFormat: DATE_FORMAT } },
    DatePickerInput: { defaultProps: { valueFormat: DATE_FORMAT } },
    Drawer: {
        defaultProps: { position: 'right', padding: 'lg', closeButtonProps: CLOSE_BUTTON_PROPS },
        classNames: { title: controlClasses.dialogTitle, header: controlClasses.dialogHeader }
    },
    Input: { classNames: { wrapper: fieldClasses.wrapper, input: fieldClasses.input, section: fieldClasses.section } },
    InputClearButton: { defaultProps: { 'aria-label': 'Xóa lựa chọn' } },
    InputWrapper: {
        defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
        classNames: {
            root: fieldClasses.root,
            label: fieldClasses.label,
            description: fieldClasses.note,
            error: fieldClasses.note
        }
    },
    Menu: { defaultProps: { shadow: 'md', position: 'bottom-end' } },
    Modal: {
        defaultProps: { centered: true, radius: 'lg', padding: 'lg', closeButtonProps: CLOSE_BUTTON_PROPS },
        classNames: { title: controlClasses.dialogTitle, header: controlClasses.dialogHeader }
    },
    MonthPickerInput: { defaultProps: { valueFormat: '[Tháng] MM/YYYY' } },
    MultiSelect: { defaultProps: { nothingFoundMessage: NOTHING_FOUND_MESSAGE, checkIconPosition: 'right' } },
    Notification: { defaultProps: { closeButtonProps: CLOSE_BUTTON_PROPS, withBorder: true, radius: 'lg' } },
    NumberInput: {
        defaultProps: {
            thousandSeparator: '.',
            decimalSeparator: ',',
            allowedDecimalSeparators: [','],
            hideControls: true
        }
    },
    PasswordInput: { classNames: { innerInput: fieldClasses.innerInput } },
    Popover: { defaultProps: { shadow: 'md' } },
    SegmentedControl: {
        defaultProps: { color: 'brand', withItemsBorders: false },
        classNames: { label: controlClasses.segmentLabel }
    },
    Select: {
        defaultProps: { nothingFoundMessage: NOTHING_FOUND_MESSAGE, checkIconPosition: 'right', allowDeselect: false }
    },
    Table: {
        defaultProps: { horizontalSpacing: 'md', verticalSpacing: 'sm' },
        classNames: { th: controlClasses.tableHeading }
    },
    Tooltip: { defaultProps: { withArrow: true, openDelay: 300, radius: 'sm', fz: 'xs' } }
};
