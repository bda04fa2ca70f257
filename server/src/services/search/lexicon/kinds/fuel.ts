import type { KindDefinitions } from '../lexicon-types';
import { CARBURETOR, ELECTRIC_MOTOR, FUEL, GASKET } from '../synonyms';

// prettier-ignore
export const FUEL_KINDS = {
    airFilter: ['Lọc gió', `[tấm|lõi|miếng|mút|phần tử|cục] (lọc|lược) (gió|khí|không khí) [động cơ], air filter`],
    airBox: ['Hộp lọc gió', `(hộp|bầu|vỏ|thân|vỏ hộp|thân hộp) lọc (gió|khí), (pô|bô|bầu|hộp) (e|air), (bầu|hộp) gió`],
    airBoxCover: ['Nắp hộp lọc gió', `(nắp|ốp|chụp) [hộp|bầu] (lọc gió|lọc khí|pô e|bô e|pô air)`],
    airDuct: ['Ống nối lọc gió', `(ống nối|ống|cổ|cao su) [hộp] (lọc gió|pô e|bô e), ống (hút|dẫn|nạp) (gió|khí), (ống|cổ) gió`],
    carburetor: ['Chế hòa khí', `bình xăng con, [bộ|củ|con] chế, bxc, các bu ra tơ, carburateur, carb, xăng con`],
    carburetorKit: ['Bộ sửa chữa chế hòa khí', `(${GASKET}|ruột|sửa chữa|phụ kiện) ${CARBURETOR}`],
    carburetorJet: ['Gíc lơ', `(gíc|zíc|giclơ|jíc|rích|díc) lơ, gicleur, béc (xăng|chính|phụ|ga lăng ti), lỗ phun xăng`],
    carburetorFloat: ['Phao chế hòa khí', `phao ${CARBURETOR}, kim (phao|ba cạnh|3 cạnh), van phao, pông tu`],
    throttleSlide: ['Quả ga', `(quả|trái|trụ|màng|kim) ga`],
    choke: ['Le gió', `[cần|cục] (le|e|air) (gió|tự động|điện), bướm gió, cần (le|e)`],
    injector: ['Kim phun', `(kim|béc|vòi|bét|đầu) phun [${FUEL}] [điện tử], (kim|béc) (fi|xăng điện tử), béc, injector, (kim|béc|vòi) phun fi, béc xăng fi`],
    throttleBody: ['Họng ga', `họng (xăng|ga), [thân|cụm] bướm ga, (thân|cổ|cụm|bộ) (họng ga|van tiết lưu), (thân|cổ) ga, họng (fi|phun xăng|gió)`],
    intakeManifold: ['Cổ hút', `(cổ|co|ống|cút) (hút|nạp), co xăng, cổ chế, (ống|cổ) góp (nạp|hút), ống nối cổ hút, cổ bình xăng con`],
    intakeInsulator: ['Phíp cổ hút', `(phíp|cách nhiệt|đệm cách nhiệt) (cổ hút|co xăng|${CARBURETOR}), phíp`],
    idleValve: ['Van không tải', `(van|${ELECTRIC_MOTOR}|vít|ốc) [điều khiển|chỉnh] (không tải|cầm chừng|ga lăng ti|ga răng ti|ralenti), van (iacv|isc|fid), ốc gió, van [điều khiển|điều chỉnh|kiểm soát] (khí|gió|tốc độ|không khí) (cầm chừng|không tải), (cảm biến|cục|bộ điều khiển) (cầm chừng|không tải|ga lăng ti|ga răng ti), (van|${ELECTRIC_MOTOR}) bù ga, ${ELECTRIC_MOTOR} bước, iacv, isc`],
    fuelPump: ['Bơm xăng', `[${ELECTRIC_MOTOR}|củ|ruột] bơm ${FUEL} [điện tử], fuel pump`],
    fuelFilter: ['Lọc xăng', `[tấm|lưới|túi|cục|lõi] (lọc|lược) [bơm] ${FUEL}`],
    fuelTank: ['Bình xăng', `(bình|thùng) [chứa] ${FUEL} [lớn]`],
    fuelCap: ['Nắp bình xăng', `nắp [bình|thùng] ${FUEL}`],
    fuelHose: ['Ống dẫn xăng', `(ống|dây|tuy ô|vòi) [dẫn] ${FUEL}`],
    fuelCock: ['Khóa xăng', `(khóa|van) ${FUEL}, (khóa|van) ${FUEL} (tự động|chân không), cóc xăng`],
    fuelSender: ['Phao báo xăng', `phao [báo] [mức] ${FUEL}, (cảm biến|bộ đo|bộ báo) [mức] ${FUEL}, phao, (bộ gửi|bộ gởi|cảm biến) (tín hiệu|báo mức|đo mức) ${FUEL}, phao (bình|thùng) ${FUEL}, cục báo xăng`],
    fuelRegulator: ['Van điều áp xăng', `[van] điều áp [${FUEL}], (van|bộ) (điều chỉnh|điều tiết|ổn định) áp suất [${FUEL}]`],
    canister: ['Bầu lọc hơi xăng', `(bầu|hộp|bộ) (lọc|hấp thụ|thu hồi) hơi xăng, (bầu|hộp) than [hoạt tính], van [điều khiển|kiểm soát] [thoát|xả] hơi xăng`]
} satisfies KindDefinitions;
