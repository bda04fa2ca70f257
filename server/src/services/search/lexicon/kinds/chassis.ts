import type { KindDefinitions } from '../lexicon-types';
import { AXLE, BEARING, BUSHING, CLUTCH, FORK, HANDLEBAR, METER, MIRROR, SEAL, STAND } from '../synonyms';

// prettier-ignore
export const CHASSIS_KINDS = {
    shockAbsorber: ['Giảm xóc', `(giảm xóc|giảm sóc|phuộc|phuộc nhún|thụt|phuốc|ống nhún|nhún|phuột|fourche|giảm chấn), (cây|cặp|đôi) (phuộc|thụt), càng trước`],
    forkTube: ['Ty phuộc', `(ty|ống|ống trong|lõi|ống trượt) ${FORK}`],
    forkSlider: ['Vỏ phuộc', `(vỏ|ống ngoài|chân|bầu|ống dưới|thân) ${FORK}`],
    forkSeal: ['Phớt giảm xóc', `(${SEAL}|sin) [ty] ${FORK}`],
    forkBoot: ['Chụp bụi giảm xóc', `[cao su|phớt|phốt] (chụp bụi|chắn bụi|che bụi) ${FORK}, (bọc|chụp) ${FORK}`, ['dustSeal']],
    forkSpring: ['Lò xo giảm xóc', `lò xo ${FORK}`],
    shockBushing: ['Cao su giảm xóc', `(cao su|bạc) [chân|đầu|mắt] (giảm xóc|giảm sóc|phuộc)`],
    swingarm: ['Càng sau', `gắp [sau], càng [xe], cánh tay đòn, tay đòn sau`],
    swingarmBushing: ['Bạc càng sau', `(${BUSHING}|cao su) (càng|gắp)`],
    swingarmPivot: ['Trục càng sau', `${AXLE} (càng|gắp)`],
    steeringBearing: ['Bát phuốc', `(chén|bát|${BEARING}|côn) (cổ|cổ phốt|cổ lái|cổ phuốc|trục lái), bát (phốt|phuộc), chén bi cổ`],
    steeringStem: ['Chảng ba', `(chảng|chạc|chạng|cháng) (ba|3), (trục|cổ|trụ|cốt|trục cổ) lái, cổ (phốt|phuốc)`],
    handlebar: ['Tay lái', `ghi đông, guidon, gi đông, ống tay lái`],
    handlebarClamp: ['Kẹp tay lái', `(kẹp|cùm|đế|giá giữ) ${HANDLEBAR}`],
    barEnd: ['Gù tay lái', `(gù|đối trọng|cục chống rung) [${HANDLEBAR}]`],
    grip: ['Tay nắm', `bao tay [lái|ga], (cao su|vỏ) tay (nắm|cầm|lái|ga), tay (nắm|cầm) [cao su|lái]`],
    throttleTube: ['Ống tay ga', `(ống|cùm|lõi|ruột) [tay] ga, tay ga`, ['grip']],
    throttleCable: ['Dây ga', `(dây|cáp|dây cáp) [tay] (ga|gas)`],
    clutchCable: ['Dây côn', `(dây|cáp|dây cáp) ${CLUTCH}`],
    chokeCable: ['Dây le', `(dây|cáp) (le|e|air) [gió]`],
    speedometerCable: ['Dây công tơ mét', `(dây|cáp|dây cáp|ruột) (${METER}|tốc độ|km|cây số|đo tốc độ|báo tốc độ)`],
    seatCable: ['Dây khóa yên', `(dây|cáp|dây cáp) [khóa|mở] (yên|cốp)`],
    clutchLever: ['Tay côn', `(tay|cần|cùm|tay bóp) ${CLUTCH}`],
    mirror: ['Gương chiếu hậu', `${MIRROR} [chiếu hậu|hậu], chiếu hậu`],
    stand: ['Chân chống', `chống, chân chống xe`, ['sideStand', 'centerStand']],
    sideStand: ['Chân chống nghiêng', `${STAND} (nghiêng|bên|cạnh|phụ|xiên|ngang), chống né`, ['stand']],
    centerStand: ['Chân chống đứng', `${STAND} (đứng|giữa|chính|đôi)`, ['stand']],
    standSpring: ['Lò xo chân chống', `lò xo ${STAND} [nghiêng|bên|đứng|giữa|cạnh]`],
    footrest: ['Gác chân', `[thanh|giá|cần|bàn|đồ] (gác|để|kê) chân`],
    footrestRubber: ['Cao su gác chân', `(cao su|su|bọc) (gác|để) chân`],
    frame: ['Khung xe', `khung [sườn], sườn xe`]
} satisfies KindDefinitions;
