import type { KindDefinitions } from '../lexicon-types';
import { CHAIN, FORK, OIL } from '../synonyms';

// prettier-ignore
export const FLUID_KINDS = {
    engineOil: ['Dầu nhớt', `nhớt, dầu, dầu nhờn, (dầu|nhớt|dầu nhớt|dầu nhờn) (máy|động cơ|4 thì|4 kỳ|4t|bôi trơn động cơ), engine oil`],
    gearOil: ['Dầu hộp số', `(dầu|nhớt|dầu nhớt) (hộp số|láp|lap|cầu|bánh răng|truyền động|truyền động cuối|hộp giảm tốc), dầu số, gear oil`],
    coolant: ['Nước làm mát', `(nước|dung dịch|chất) (làm mát|mát|giải nhiệt|tản nhiệt) [động cơ|máy], nước két, coolant`],
    forkOil: ['Dầu giảm xóc', `${OIL} ${FORK}`],
    twoStrokeOil: ['Nhớt 2 thì', `${OIL} (2 thì|2 kỳ|2t|pha xăng|hai thì)`],
    chainLube: ['Dầu bôi trơn xích', `[chai] (xịt|dầu|nhớt|mỡ|dung dịch) [bôi trơn|dưỡng|tra|bôi|xịt] ${CHAIN}, (dưỡng|bôi trơn) ${CHAIN}`],
    chainCleaner: ['Dung dịch rửa xích', `[chai|xịt|dung dịch|nước] (rửa|vệ sinh) ${CHAIN}`],
    grease: ['Mỡ bôi trơn', `mỡ [bò|chịu nhiệt|nồi|bôi trơn]`],
    fuelCleaner: ['Dung dịch vệ sinh buồng đốt', `[dung dịch|chai|nước] (vệ sinh|súc|làm sạch|rửa|súc rửa) (buồng đốt|kim phun|béc|béc phun|họng xăng|chế), phụ gia [xăng], carbon cleaner`],
    engineFlush: ['Dung dịch súc động cơ', `[dung dịch|dầu|chai|nước] (súc|súc rửa) (động cơ|máy), engine flush`],
    rustRemover: ['Chai xịt chống gỉ', `[chai|xịt|chai xịt|dầu] (chống|tẩy|phá) (gỉ|rỉ|sét|rỉ sét), rp7, wd40`],
    tireSealant: ['Keo tự vá', `(keo|dung dịch) (tự vá|chống đinh|tráng lốp|vá lốp|vá vỏ)`],
    gasketSealant: ['Keo tạo gioăng', `keo [tạo|dán|thế] (gioăng|ron|lốc máy)`],
    polish: ['Dung dịch đánh bóng', `[dung dịch|sáp|xi|chai] (đánh bóng|dưỡng bóng|phủ bóng), (nước|xà phòng|bọt tuyết) rửa xe`]
} satisfies KindDefinitions;
