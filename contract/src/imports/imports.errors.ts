import type { ErrorDefinitions } from '../core';

export const importErrors = {
    spreadsheet_legacy_format: {
        status: 415,
        vi: 'Đây là tệp Excel đời cũ (.xls) hoặc có đặt mật khẩu. Hãy mở bằng Excel, bỏ mật khẩu rồi chọn Save As › Excel Workbook (.xlsx).',
        en: 'This is an old Excel file (.xls) or has a password. Open it in Excel, remove the password and choose Save As › Excel Workbook (.xlsx).'
    },
    spreadsheet_unreadable: {
        status: 415,
        vi: 'Tệp bị hỏng hoặc không phải bảng tính XLSX, CSV. Hãy mở bằng Excel rồi chọn Save As › Excel Workbook (.xlsx) hoặc CSV UTF-8.',
        en: 'The file is damaged or is not an XLSX or CSV spreadsheet. Open it in Excel and choose Save As › Excel Workbook (.xlsx) or CSV UTF-8.'
    },
    spreadsheet_not_unicode: {
        status: 415,
        vi: 'Tệp không dùng bảng mã Unicode nên sẽ sai dấu tiếng Việt. Hãy mở bằng Excel rồi chọn Save As › CSV UTF-8 hoặc Excel Workbook (.xlsx).',
        en: 'The file is not Unicode text, so its accents would be wrong. Open it in Excel and choose Save As › CSV UTF-8 or Excel Workbook (.xlsx).'
    },
    spreadsheet_unclosed_quote: {
        status: 400,
        vi: 'Dòng {{row}} mở dấu ngoặc kép (") mà không đóng. Hãy sửa dòng này hoặc lưu tệp thành .xlsx.',
        en: 'Row {{row}} opens a quotation mark (") that is never closed. Correct the row or save the file as .xlsx.'
    },
    spreadsheet_empty: { status: 400, vi: 'Tệp không có dòng dữ liệu nào.', en: 'The file has no data rows.' },
    spreadsheet_too_many_rows: {
        status: 413,
        vi: 'Tệp có hơn {{maxRows}} dòng. Hãy chia thành nhiều tệp nhỏ hơn.',
        en: 'The file has more than {{maxRows}} rows. Split it into smaller files.'
    },
    spreadsheet_too_complex: {
        status: 413,
        vi: 'Tệp có quá nhiều trang tính hoặc quá lớn sau khi giải nén. Hãy chép riêng phần dữ liệu sang một tệp mới.',
        en: 'The file has too many sheets or is too large when unpacked. Copy just the data into a new file.'
    },
    import_header_missing: {
        status: 400,
        vi: 'Cần có cột “{{column}}” và ít nhất một cột dữ liệu khác. Hãy đặt tên cột như trong tệp mẫu: {{template}}.',
        en: 'The file needs a “{{column}}” column and at least one other. Name the columns as in the template: {{template}}.'
    },
    import_column_repeated: {
        status: 400,
        vi: 'Có hai cột cùng được hiểu là “{{column}}”. Hãy bỏ bớt hoặc đổi tên một cột.',
        en: 'Two columns are both read as “{{column}}”. Remove or rename one of them.'
    },
    import_prices_in_thousands: {
        status: 400,
        vi: 'Dòng {{row}} cho biết giá tính theo nghìn đồng. Hãy ghi giá đầy đủ theo đồng, ví dụ 185.000, rồi bỏ ghi chú đó.',
        en: 'Row {{row}} says that prices are in thousands. Write them in full, such as 185.000, and remove that note.'
    },
    import_status_conflict: {
        status: 409,
        vi: 'Lần nhập này đang chạy hoặc đã sang bước khác.',
        en: 'This import is running or has moved to another step.'
    }
} satisfies ErrorDefinitions;
