import type { ErrorDefinitions } from '../core';

export const catalogErrors = {
    listing_exists: {
        status: 409,
        vi: 'Cửa hàng đã có mã này ({{sku}}). Hãy tìm trong mục Đang bán hoặc Ngừng bán.',
        en: 'The store already lists this part ({{sku}}). Look under On sale or Archived.'
    },
    stock_below_reserved: {
        status: 409,
        vi: 'Đang giữ {{reserved}} cho các đơn chưa giao, nên tồn kho không thể thấp hơn.',
        en: '{{reserved}} are reserved for open orders, so stock cannot be lower.'
    },
    tier_price_misordered: {
        status: 400,
        vi: 'Giá {{tier}} không được cao hơn giá lẻ hoặc giá của hạng dưới.',
        en: 'The {{tier}} price must not exceed the retail price or a lower tier’s price.'
    },
    listing_fitment_unknown: {
        status: 400,
        vi: 'Chưa có dòng xe hoặc mã xe “{{name}}” trong danh mục.',
        en: 'The catalog has no model line or model code “{{name}}”.'
    },
    listing_image_unknown: {
        status: 400,
        vi: 'Có ảnh đã hết hạn. Hãy xóa ảnh đó rồi thêm lại.',
        en: 'A photo has expired. Remove it and add it again.'
    },
    substitute_is_same_part: {
        status: 400,
        vi: 'Mã thay thế phải khác mã gốc.',
        en: 'A substitute must differ from the part itself.'
    },
    price_change_too_large: {
        status: 400,
        vi: 'Mỗi lần đổi giá tối đa {{maxCount}} sản phẩm. Hãy lọc hẹp lại.',
        en: 'A price change covers at most {{maxCount}} listings. Narrow the filter.'
    }
} satisfies ErrorDefinitions;
