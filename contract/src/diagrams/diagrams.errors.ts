import type { ErrorDefinitions } from '../core';

export const diagramErrors = {
    too_many_bikes: {
        status: 409,
        vi: 'Bạn lưu được tối đa {{max}} xe. Hãy xóa bớt xe không còn dùng.',
        en: 'You can save up to {{max}} bikes. Delete one that you no longer use.'
    },
    too_many_makers: {
        status: 409,
        vi: 'Chỉ thêm được tối đa {{max}} hãng xe.',
        en: 'There can be at most {{max}} makers.'
    },
    vehicle_name_taken: { status: 409, vi: 'Tên này đã có trong danh sách.', en: 'This name is already in the list.' },
    model_code_taken: {
        status: 409,
        vi: 'Mã xe này đã có trong danh sách.',
        en: 'This model code is already in the list.'
    },
    model_years_reversed: {
        status: 400,
        vi: 'Năm cuối không được trước năm đầu.',
        en: 'The last year cannot be before the first.'
    },
    maker_in_use: {
        status: 409,
        vi: 'Hãng này còn dòng xe. Hãy chuyển hoặc xóa các dòng xe trước.',
        en: 'This maker still has model lines. Move or delete them first.'
    },
    model_line_in_use: {
        status: 409,
        vi: 'Dòng xe này còn mã xe hoặc sản phẩm nên chưa xóa được.',
        en: 'Model codes or listings still use this line.'
    },
    model_code_in_use: {
        status: 409,
        vi: 'Mã xe này còn sơ đồ, sản phẩm hoặc xe khách đã lưu nên chưa xóa được.',
        en: 'Diagrams, listings or saved bikes still use this model code.'
    },
    diagram_group_taken: {
        status: 409,
        vi: 'Mã xe này đã có nhóm {{groupCode}}. Hãy chọn mã nhóm khác.',
        en: 'This model already has a group {{groupCode}}. Choose another group code.'
    },
    too_many_diagram_groups: {
        status: 409,
        vi: 'Mỗi mã xe có tối đa {{max}} nhóm.',
        en: 'A model code can have at most {{max}} groups.'
    },
    diagram_image_expired: {
        status: 409,
        vi: 'Ảnh đã tải lên không còn nữa. Hãy tải lại ảnh rồi lưu.',
        en: 'The uploaded image is no longer there. Upload it again and save.'
    },
    diagram_incomplete: {
        status: 409,
        vi: 'Sơ đồ cần có ảnh và ít nhất một số đã gắn phụ tùng.',
        en: 'A diagram needs an image and at least one callout with a part.'
    },
    diagram_needs_review: {
        status: 409,
        vi: 'Ảnh vừa được thay. Hãy kiểm tra lại vị trí các số trước khi xuất bản.',
        en: 'The image was replaced. Check the callouts before publishing.'
    },
    diagram_has_mismatches: {
        status: 409,
        vi: 'Số trên hình và danh sách phụ tùng chưa khớp nhau.',
        en: 'The callouts and the parts list do not match.'
    },
    parts_list_unreadable: {
        status: 400,
        vi: 'Không nhận ra danh sách. Hãy sao chép các cột Số, Mã phụ tùng, Tên, Số lượng từ bảng tính, kèm dòng tiêu đề.',
        en: 'The list was not recognized. Copy the number, part number, name and quantity columns from a spreadsheet, with their header.'
    },
    parts_list_too_long: {
        status: 400,
        vi: 'Mỗi sơ đồ có tối đa {{max}} dòng phụ tùng.',
        en: 'A diagram can have at most {{max}} rows.'
    }
} satisfies ErrorDefinitions;
