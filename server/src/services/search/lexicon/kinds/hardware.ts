import type { KindDefinitions } from '../lexicon-types';
import { BEARING, BUSHING, COVER, GASKET, GEAR, SWITCH } from '../synonyms';

// prettier-ignore
export const HARDWARE_KINDS = {
    bolt: ['Bu lông', `(bu|bù) (lông|loong|lon|long), boulon, [con] ốc, ốc vít, bl, bolt`, ['screw', 'nut']],
    screw: ['Vít', `[đinh] vít`, ['bolt']],
    nut: ['Đai ốc', `ê cu, [con] tán, ecrou`],
    stud: ['Gu dông', `gu (dông|giông|jông|rông), goujon, (bu lông|vít) cấy`],
    washer: ['Vòng đệm', `(long|lông) (đền|đen), đệm (phẳng|vênh), rondelle`],
    circlip: ['Phe cài', `phe [cài|gài|hãm], (vòng|phanh) (hãm|chặn|cài), vòng kẹp`],
    clip: ['Kẹp', `kẹp [nhựa|giữ], (đinh|vít|chốt|tắc kê|ốc) (nhựa|nở), nẹp, ngàm`],
    hoseClamp: ['Cổ dê', `(đai|kẹp) (siết|xiết|ống|kẹp)`],
    pin: ['Chốt', `chốt [định vị|chẻ], ắc, then [bán nguyệt], cá vàng, la vét`],
    gasket: ['Gioăng', `${GASKET}, joint, doăng, giăng, (miếng|tấm) đệm`, ['oRing']],
    oRing: ['Gioăng chữ O', `[vòng] (sin|sim|o ring), (gioăng|phớt|vòng|ron|vòng đệm) (chữ o|o|tròn), (gioăng|ron|sin) cao su`, ['gasket']],
    seal: ['Phớt', `(phớt|phốt) [dầu|nhớt|chắn dầu|chặn dầu|chặn nhớt]`],
    dustSeal: ['Phớt chắn bụi', `[phớt|phốt|cao su] (chắn|chụp|che) bụi`],
    bearing: ['Vòng bi', `${BEARING} [cầu|kim|đũa], ổ (đỡ|lăn|đũa|trục), bearing`],
    bushing: ['Bạc lót', `${BUSHING}`, ['collar']],
    collar: ['Bạc cách', `(ống|vòng|bạc) (cách|chỉ|căn|đệm), căn`, ['bushing']],
    spring: ['Lò xo', `lò (xo|so) [hồi|hồi vị|nén], lx, ressort`],
    rubber: ['Cao su', `[đệm|cục|miếng|nút] cao su [giảm chấn|đệm|chống rung|chặn], cs`],
    cover: ['Nắp ốp', `${COVER}, (tấm|miếng) (ốp|che|chắn), che, bọc, bảo vệ, hộp`],
    bracket: ['Giá đỡ', `giá (đỡ|bắt|giữ|treo), pát, pad, bas, bát, đế, patte`],
    plate: ['Tấm chặn', `(tấm|miếng|đĩa|mâm) (chặn|giữ|hãm|đỡ), mâm, đĩa`],
    shaft: ['Trục', `trục, cốt, ty`],
    gear: ['Bánh răng', `${GEAR}`],
    hose: ['Ống', `ống [dẫn|xả cặn|xả tràn|thoát nước], tuy ô, tuyau`],
    cable: ['Dây', `[dây] cáp`],
    switch: ['Công tắc', `${SWITCH}, công tắt, ct`],
    sensor: ['Cảm biến', `sensor, cb`],
    filter: ['Lọc', `[tấm|lưới|lõi] lọc`],
    pump: ['Bơm', `máy bơm`],
    checkValve: ['Van', `van (một|1) chiều, van điện từ`]
} satisfies KindDefinitions;
