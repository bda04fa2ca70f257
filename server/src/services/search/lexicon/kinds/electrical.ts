import type { KindDefinitions } from '../lexicon-types';
import { AXLE, BATTERY, ELECTRIC_MOTOR, GEAR, RELAY, STARTER } from '../synonyms';

// prettier-ignore
export const ELECTRICAL_KINDS = {
    sparkPlug: ['Bugi', `bu (gi|ri|ji|di|zi|ghi), bougie, nến (điện|đánh lửa), bugi đánh lửa, spark plug`],
    battery: ['Ắc quy', `[bình] (ắc quy|accu|ác quy|ắc cu), bình (điện|khô|gel|pin khởi động|đề), bình, pin khởi động, battery, aq`],
    plugCap: ['Chụp bugi', `(chụp|nắp|nắp chụp|tẩu|đầu chụp|mũ) (bugi|bu ri)`],
    ignitionCoil: ['Cuộn đánh lửa', `(mô|bô) (bin|bine) [sườn|đánh lửa|lửa|cao áp], (cuộn|cuộn dây) (cao áp|đánh lửa), cục sườn`],
    plugWire: ['Dây cao áp', `dây (bugi|phin|mô bin)`, ['ignitionCoil']],
    ignitionUnit: ['IC đánh lửa', `[cục] (ic|cdi) [đánh lửa], i xê, [bộ] (điều khiển đánh lửa|đánh lửa)`, ['engineControlUnit']],
    engineControlUnit: ['Bộ điều khiển động cơ', `[hộp] (ecu|ecm), hộp đen, điều khiển (động cơ|trung tâm), (bộ|hộp|mô đun) điều khiển (điện tử|phun xăng), ic (fi|phun xăng)`, ['ignitionUnit']],
    pulseCoil: ['Cuộn kích', `(cục|cuộn|mắt) (kích|khiển|phát xung), cảm biến (trục khuỷu|vị trí trục khuỷu|ckp|trục cơ), ckp`, ['stator']],
    stator: ['Cuộn phát điện', `(cuộn|cuộn dây|mâm) (điện|lửa|phát|phát điện|máy phát|sạc|đèn|nổ), [cuộn] (stator|stato), máy phát [điện], củ phát, cuộn dây (stator|stato|phát điện xoay chiều), mô bin (đèn|nguồn|mâm), cuộn nguồn`],
    flywheel: ['Bánh đà', `vô lăng [điện|lửa|từ], volant, rô to, rotor, (bát|chén|chuông) (điện|lửa)`],
    starterArmature: ['Rô to mô tơ đề', `(rô to|ruột|lõi) [củ|mô tơ] ${STARTER}`, ['starterMotor']],
    regulator: ['Tiết chế chỉnh lưu', `[cục|ic|bộ] (sạc|xạc) [bình|ắc quy], cục nạp, tiết chế, chỉnh lưu, ổn áp, đi ốt sạc, (bộ|cục) điều (chỉnh|tiết) điện áp, nắn dòng`],
    starterMotor: ['Mô tơ đề', `(${ELECTRIC_MOTOR}|củ|cục|động cơ) ${STARTER}, máy (đề|khởi động), đề ma rơ, demarreur`],
    starterRelay: ['Rơ le đề', `(${RELAY}|cóc|con cóc|công tắc từ) ${STARTER}, công tắc từ`],
    starterBrush: ['Chổi than đề', `(chổi than|than) [củ|mô tơ] ${STARTER}, chổi than`],
    starterClutch: ['Ly hợp khởi động', `(ly hợp|côn|bi|mâm|chén|bộ|cối) ${STARTER}, (ly hợp|khớp|bi|bạc đạn) (một|1) chiều, (ly hợp|khớp) (một|1) chiều ${STARTER}, bi (củ|mâm) đề`],
    starterGear: ['Bánh răng khởi động', `${GEAR} [giảm tốc|trung gian] ${STARTER}`],
    kickStarter: ['Cần khởi động', `(cần|giò|chân|bàn) đạp [máy|nổ|khởi động], cần nổ, giò khởi động`],
    kickShaft: ['Trục cần khởi động', `${AXLE} (cần khởi động|giò đạp|cần đạp|đạp|khởi động)`],
    wiringHarness: ['Dây điện chính', `[bó|bộ] dây điện [chính|sườn|tổng|thân xe], dây sườn`],
    fuse: ['Cầu chì', `[hộp] cầu chì, fuse`],
    relay: ['Rơ le', `${RELAY} [chính|nguồn|tổng]`],
    batteryCable: ['Dây ắc quy', `(dây|cáp|cọc) (ắc quy|bình), dây (mát|mass)`],
    batteryCover: ['Nắp hộp ắc quy', `(nắp|hộp|nắp hộp|ốp) ${BATTERY}`],
    connector: ['Giắc điện', `(giắc|jack|rắc|zắc) [điện|cắm|nối], đầu cos`],
    oxygenSensor: ['Cảm biến oxy', `cảm biến (ô xy|o2|khí thải|khí xả|pô)`],
    temperatureSensor: ['Cảm biến nhiệt độ', `(cảm biến|cục báo|công tắc) (nhiệt|nhiệt độ) [dầu|nhớt|nước|nước làm mát|động cơ|máy], cảm biến (ect|eot|nước|nhớt), cảm biến nhiệt độ (dung dịch làm mát|dầu động cơ|nước làm mát động cơ), (nút|con) báo nhiệt`],
    throttleSensor: ['Cảm biến bướm ga', `cảm biến [vị trí] (bướm ga|tay ga|ga), [cảm biến] tps, cảm biến (góc mở|độ mở) bướm ga, cảm biến tp`],
    pressureSensor: ['Cảm biến khí nạp', `cảm biến (áp suất|map|áp suất khí nạp|iat|3 trong 1), cảm biến (nhiệt độ khí nạp|áp suất đường ống nạp|áp suất cổ hút)`],
    speedSensor: ['Cảm biến tốc độ', `(cảm biến|mắt đọc) (tốc độ|vận tốc|công tơ mét)`],
    tiltSensor: ['Cảm biến góc nghiêng', `cảm biến (nghiêng|đổ xe|ngã xe)`]
} satisfies KindDefinitions;
