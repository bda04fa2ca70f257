export const IMPORT_KINDS = ['listings', 'substitutes', 'model_codes', 'prefixes'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_KIND_LABELS: Record<ImportKind, string> = {
    listings: 'Bảng giá',
    substitutes: 'Mã thay thế',
    model_codes: 'Mã xe',
    prefixes: 'Đầu mã'
};

/**
 * The headers that identify each field, best first. Case, accents and spacing do not matter. The first header is the
 * one in templates and exports, and the first field identifies the record.
 */
// prettier-ignore
export const IMPORT_COLUMNS = {
    listings: {
        partNo: [
            'Mã hàng', 'Mã phụ tùng', 'Mã chi tiết', 'Mã hàng hóa', 'Mã sản phẩm', 'Mã vật tư', 'Mã SP', 'Mã PT',
            'Mã số', 'Mã', 'Part number', 'Part no', 'SKU', 'Code'
        ],
        name: [
            'Tên hàng', 'Tên tiếng Việt', 'Tên hàng hóa', 'Tên hàng hóa, dịch vụ', 'Tên phụ tùng', 'Tên chi tiết',
            'Tên sản phẩm', 'Tên vật tư', 'Tên SP', 'Tên', 'Product name', 'Part name', 'Name'
        ],
        brand: ['Hãng', 'Thương hiệu', 'Nhãn hiệu', 'Hãng sản xuất', 'Nhà sản xuất', 'Brand'],
        modelLines: ['Dòng xe', 'Loại xe', 'Dùng cho xe', 'Tên xe', 'Xe', 'Model line', 'Model'],
        unit: ['ĐVT', 'Đơn vị tính', 'Đơn vị', 'Unit'],
        retailPrice: [
            'Giá lẻ', 'Giá bán lẻ', 'Giá bán', 'Đơn giá bán', 'Giá niêm yết', 'Đơn giá', 'Giá', 'Retail price',
            'Unit price', 'Price'
        ],
        C04: ['C04', 'Giá C04', 'Giá hạng C04', 'Hạng C04'],
        C03: ['C03', 'Giá C03', 'Giá hạng C03', 'Hạng C03'],
        C02: ['C02', 'Giá C02', 'Giá hạng C02', 'Hạng C02'],
        C01: ['C01', 'Giá C01', 'Giá hạng C01', 'Hạng C01'],
        onHand: ['Tồn kho', 'Số lượng tồn', 'SL tồn', 'Tồn cuối', 'Tồn', 'Số lượng', 'SL', 'Stock', 'Quantity', 'Qty'],
        barcode: ['Mã vạch', 'Barcode', 'EAN'],
        modelCodes: ['Mã xe', 'Mã đời xe', 'Model code'],
        vatRate: ['Thuế suất', 'Thuế VAT', 'Thuế GTGT', 'VAT'],
        description: ['Mô tả', 'Description'],
        stockVersion: ['Phiên bản kho']
    },
    substitutes: {
        partNo: ['Mã gốc', 'Mã cũ', 'Mã hàng', 'Mã phụ tùng', 'Part number'],
        substituteNo: ['Mã thay thế', 'Mã mới', 'Thay bằng', 'Substitute']
    },
    model_codes: {
        code: ['Mã xe', 'Mã đời xe', 'Model code'],
        modelLine: ['Dòng xe', 'Loại xe', 'Model line'],
        name: ['Tên xe', 'Tên đời xe', 'Tên'],
        yearFrom: ['Từ năm', 'Năm bắt đầu', 'Năm sản xuất'],
        yearTo: ['Đến năm', 'Năm kết thúc'],
        engineCc: ['Phân khối', 'Dung tích', 'Dung tích (cc)', 'CC']
    },
    prefixes: {
        prefix: ['Đầu mã', 'Tiền tố', 'Prefix'],
        maker: ['Hãng', 'Hãng xe', 'Maker'],
        name: ['Tên phụ tùng', 'Nhóm phụ tùng', 'Ý nghĩa', 'Tên']
    }
} satisfies Record<ImportKind, Record<string, [string, ...string[]]>>;

export type ImportField<Kind extends ImportKind> = keyof (typeof IMPORT_COLUMNS)[Kind] & string;

/** Returns each field of `kind` with its template header. */
export function listImportColumns(kind: ImportKind): { field: string; header: string }[] {
    return Object.entries(IMPORT_COLUMNS[kind]).map(([field, [header]]) => ({ field, header }));
}
