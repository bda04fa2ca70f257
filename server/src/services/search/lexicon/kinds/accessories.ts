import type { KindDefinitions } from '../lexicon-types';
import { BRACKET } from '../synonyms';

// prettier-ignore
export const ACCESSORY_KINDS = {
    helmet: ['Mũ bảo hiểm', `(mũ|nón) [bảo hiểm|bh|fullface|nửa đầu|bảo hộ], mbh, nbh`],
    visor: ['Kính mũ bảo hiểm', `(kính|kiếng) (mũ|nón) [bảo hiểm]`],
    topBox: ['Thùng sau', `thùng [đựng đồ|chở đồ|givi|phượt|hàng|đồ], cốp sau, top box`],
    raincoat: ['Áo mưa', `(bộ|quần áo|đồ) đi mưa`],
    bikeCover: ['Bạt phủ xe', `(bạt|áo|tấm) (phủ|trùm|che) xe, bạt [phủ|trùm], áo trùm`],
    glove: ['Găng tay', `(găng|bao) tay (phượt|da|bảo hộ|chống nắng)`],
    phoneHolder: ['Giá đỡ điện thoại', `(${BRACKET}|kẹp|giá kẹp|đế) (điện thoại|đt)`],
    usbCharger: ['Cổng sạc USB', `[cổng|tẩu|cục|ổ] sạc (usb|điện thoại), cổng (usb|sạc)`],
    airPump: ['Bơm lốp', `[ống|máy] bơm (lốp|hơi|vỏ|mini|tay|chân)`],
    patchKit: ['Bộ vá lốp', `(bộ|miếng|dụng cụ|dùi|đồ) vá [lốp|vỏ|săm|ruột|xe]`],
    toolKit: ['Bộ dụng cụ', `dụng cụ, đồ nghề, cờ lê, tuốc nơ vít, tua vít, (tuýp|khẩu|điếu) [mở] bugi, cảo, vam`],
    cargoStrap: ['Dây ràng', `dây (ràng|chằng|thun|buộc) [đồ|hàng], lưới (ràng|chằng)`]
} satisfies KindDefinitions;
