import type { KindDefinitions } from '../lexicon-types';
import { BRACKET, BRAKE, OIL, PISTON, SEAL } from '../synonyms';

// prettier-ignore
export const BRAKE_KINDS = {
    brakeLining: ['Má phanh', `(má|bố) ${BRAKE}, bố, má ${BRAKE} xe, brake pad`, ['brakePad', 'brakeShoe']],
    brakePad: ['Má phanh đĩa', `(má|bố) [${BRAKE}] (đĩa|dĩa), (má|bố) ${BRAKE} dầu, bố dầu`, ['brakeLining']],
    brakeShoe: ['Guốc phanh', `(guốc|hàm|càng) ${BRAKE}, (má|bố) [${BRAKE}] (đùm|tang trống), (má|bố) ${BRAKE} cơ`, ['brakeLining']],
    brakeDisc: ['Đĩa phanh', `(đĩa|dĩa) ${BRAKE} [dầu], (đĩa|mâm đĩa)`],
    brake: ['Phanh', `${BRAKE} [đĩa|dĩa|đùm|cơ|tang trống]`, ['brakeLining', 'brakePad', 'brakeShoe', 'brakeDisc']],
    brakeFluid: ['Dầu phanh', `${OIL} ${BRAKE} [đĩa], dầu (thủy lực|đĩa), dung dịch phanh`],
    caliper: ['Ngàm phanh', `(ngàm|cùm|thân cùm|heo|kẹp|củ|cụm piston|ngàm kẹp) ${BRAKE} [đĩa|dầu], [con] heo [dầu], caliper, (heo|heo dầu|cùm dầu|cùm ${BRAKE}) dưới, (bộ|giá) kẹp ${BRAKE}, xi lanh ${BRAKE} (con|phụ)`],
    caliperPiston: ['Piston phanh', `(${PISTON}|quả) (${BRAKE}|heo|heo dầu|ngàm phanh|cùm phanh)`],
    caliperSeal: ['Phớt piston phanh', `(${SEAL}|cúp pen|cu ben|cuppen|cúp ben|sin|gioăng|ron) [${PISTON}] (${BRAKE}|heo|heo dầu|ngàm phanh), cúp pen, cu ben, cúp ben`],
    caliperBracket: ['Giá bắt ngàm phanh', `${BRACKET} (heo|heo dầu|ngàm phanh|cùm phanh)`],
    padPin: ['Chốt má phanh', `(chốt|ắc) [treo|giữ|trượt] (má phanh|bố thắng|heo|heo dầu|ngàm phanh|cùm phanh)`],
    masterCylinder: ['Xi lanh phanh chính', `xi lanh ${BRAKE} [chính], xi lanh (chính|tổng), (cùm|tay) dầu, heo [dầu] trên, (tổng|bơm|tổng bơm) ${BRAKE}, (cụm|cùm) tay ${BRAKE} dầu, cùm tay ${BRAKE}, (cùm|cụm|củ|heo) ${BRAKE} (tay|tay dầu|trên), tay ${BRAKE} (có|liền|kèm) bình dầu, (cùm|cụm|heo) tay dầu, cùm dầu ${BRAKE}, xi lanh (chính|tổng) ${BRAKE}`],
    brakeReservoir: ['Bình dầu phanh', `(bình|hộp|cốc|hũ) [chứa] dầu [${BRAKE}]`],
    brakeHose: ['Ống dầu phanh', `(ống|dây|tuy ô|ti ô) [dẫn] dầu [${BRAKE}], (ống|tuy ô) ${BRAKE}, (ống|dây) ${BRAKE} (dầu|đĩa|dĩa), ống mềm ${BRAKE}`],
    brakeCable: ['Dây phanh', `(dây|cáp|dây cáp|ruột) ${BRAKE}`],
    brakeLever: ['Tay phanh', `(tay|cần tay|tay bóp) ${BRAKE}, cần ${BRAKE} tay, cần điều khiển ${BRAKE}`],
    brakePedal: ['Bàn đạp phanh', `(bàn đạp|cần đạp|chân|cần|giò|đạp|chân đạp) ${BRAKE} [chân]`],
    brakeRod: ['Thanh kéo phanh', `(thanh kéo|ty|đũa|cây|thanh nối|thanh|que) ${BRAKE}`],
    brakeCam: ['Cam phanh', `(cam|trục cam|cốt|quả đào|cùi|cùi chỏ) ${BRAKE}, (tay|cần|càng) (cam|quay|đòn) ${BRAKE}`],
    brakePanel: ['Bát phanh', `(bát|mâm|nắp|mặt) ${BRAKE}, nắp đùm`],
    brakeSpring: ['Lò xo má phanh', `lò xo [hồi|hồi vị|giữ] [má|bố|guốc] ${BRAKE}`],
    torqueLink: ['Thanh giằng phanh', `(thanh giằng|giằng|thanh hãm|chống xoay) [bát] (${BRAKE}|đùm)`],
    absSensor: ['Cảm biến ABS', `(cảm biến|mắt đọc|dây) abs, cảm biến tốc độ bánh [xe]`, ['speedSensor']],
    absModulator: ['Bộ điều khiển ABS', `(điều khiển|điều biến|bơm|cục|hộp) abs`],
    absRing: ['Vòng xung ABS', `(vòng|đĩa|vành) (xung|đọc|cảm biến) [abs], vòng abs`]
} satisfies KindDefinitions;
