import type { KindId } from './kinds';
import type { SymptomDefinition } from './lexicon-types';
import { BRAKE, CHAIN, CLUTCH, EXHAUST, FORK, HORN, METER, MIRROR, OIL, SIGNAL } from './synonyms';

const NOT = '(không|ko|k|chẳng|hông|chả|kg|hổng)';
const NOISE =
    'kêu, tiếng, ồn, hú, rít, gõ, khua, (lạch cạch|lọc cọc|lục cục|két két|ken két|lách cách|cạch cạch|rè rè|cót két)';
const LEAK = 'chảy [dầu|nhớt|xăng|nước], rò, rỉ, xì, thấm, rịn, nhỏ giọt, nhiễu, ướt, tràn, rỏ';
const BROKEN = 'hư, hỏng, gãy, bể, vỡ, nứt, cong, móp, rớt, rơi, trầy, xước';
const STIFF = 'nặng, cứng, kẹt, rít, sượng, dính';
const LOOSE = 'rơ, lỏng, lắc, đảo, rung, sàng, chao, lảo đảo';
const DEAD = `${NOT} [thấy|chịu|còn] (sáng|lên|chạy|hoạt động|ăn|được|nhảy|báo|quay|nhận), liệt, chết, đứng, tịt, hư, hỏng`;
const START = 'đề, khởi động, bấm đề';
const TIRE = 'lốp, vỏ, bánh [xe]';
const STEERING = 'tay lái, cổ [xe|phốt|lái], đầu xe, ghi đông, lái';
const THROTTLE = '[lên|tăng|vặn|kéo|thốc|vô|mở] ga, tăng tốc';
const ENGINE = '(máy|động cơ)';

// prettier-ignore
export const SYMPTOMS: SymptomDefinition<KindId>[] = [
    // Brakes
    ['Phanh kêu', [BRAKE, NOISE], ['brakeLining', 'brakeDisc']],
    ['Phanh không ăn', [BRAKE, `${NOT} (ăn|dính|dừng|đứng), kém, yếu, mất, trượt, trơn, lơi, hết ăn`], ['brakeLining', 'brakeFluid', 'brakeCable']],
    ['Phanh bị bó', [BRAKE, 'bó, kẹt, dính, (không|ko) (nhả|trả), nóng'], ['caliperSeal', 'brakeLining', 'caliperPiston', 'caliper', 'brakeCable']],
    ['Tay phanh sâu, mềm', [BRAKE, 'sâu, mềm, hẫng, nhẹ hều, sát, hụt, lún, mất áp'], ['brakeFluid', 'brakeLining', 'masterCylinder', 'caliperSeal']],
    ['Phanh nặng', [BRAKE, 'nặng, cứng'], ['brakeCable', 'brakeFluid', 'masterCylinder', 'brakeLining']],
    ['Rung khi phanh', [BRAKE, 'rung, giật, nhấp, đảo, vênh'], ['brakeDisc', 'brakeLining', 'steeringBearing']],
    ['Rò dầu phanh', [`${BRAKE}, heo`, OIL, LEAK], ['caliperSeal', 'brakeHose', 'masterCylinder', 'brakeFluid']],
    ['Đèn ABS báo lỗi', ['abs', 'báo, sáng, nháy, lỗi, chớp'], ['absSensor', 'absRing', 'absModulator']],
    // Starting and charging
    ['Đề không nổ', [START, `${NOT} [chịu] (nổ|lên|được), khó, hoài, mãi, lâu, dai`], ['sparkPlug', 'battery', 'starterMotor', 'fuelPump', 'starterRelay']],
    ['Khó nổ máy', [`(khó|${NOT}) [chịu] nổ [máy], khó (đề|khởi động)`], ['sparkPlug', 'battery', 'airFilter', 'fuelPump', 'carburetor']],
    ['Đề yếu', [START, `yếu, ${NOT} nổi, chậm, ì ạch`], ['battery', 'starterBrush', 'starterMotor']],
    ['Đề kêu tạch tạch', [START, 'tạch [tạch], tách tách, cạch cạch, tè tè'], ['battery', 'starterRelay', 'starterMotor', 'starterBrush']],
    ['Đề không quay', [START, `${NOT} (quay|kêu|ăn|chạy|có tiếng|nghe), im [re|lìm], liệt`], ['battery', 'starterRelay', 'starterMotor', 'starterBrush', 'starterSwitch']],
    ['Đề bị trượt', [START, `trượt, tuột, rẹt rẹt, xoẹt, ${NOISE}`], ['starterClutch', 'starterMotor', 'starterGear']],
    ['Cần đạp bị trượt', ['đạp', `trượt, tuột, hụt, ${NOT} (trả|hồi)`], ['kickStarter', 'kickShaft', 'clutchPlate']],
    ['Hết điện', [`(hết|yếu|tụt|sụt|cạn|hao|chai) (điện|bình), (bình|ắc quy|điện) [bị|nhanh|mau] (yếu|hết|phồng|chai|phù), ${NOT} (giữ|tích) điện`], ['battery', 'regulator', 'stator']],
    ['Không sạc ắc quy', [`${NOT} (sạc|nạp), (sạc|nạp) (${NOT}|yếu)`], ['regulator', 'stator', 'battery']],
    ['Mất điện toàn xe', [`mất (điện|nguồn), ${NOT} (lên|có|vào) (điện|nguồn)`], ['battery', 'fuse', 'ignitionLock', 'wiringHarness']],
    ['Chập điện', ['chập [điện|mạch], chạm (mát|mạch|điện), chuột cắn'], ['wiringHarness', 'fuse', 'regulator']],
    ['Mất lửa', [`(mất|yếu|${NOT} có|${NOT} đánh|${NOT} ra) lửa, lửa yếu`], ['sparkPlug', 'ignitionCoil', 'ignitionUnit', 'plugCap', 'stator']],
    ['Xe ngập nước', ['(ngập|lội|vô|vào|sặc) nước, nước (vào|vô), ngập, thủy kích'], ['sparkPlug', 'engineOil', 'airFilter', 'gearOil', 'plugCap']],
    ['Chết máy khi trời mưa', ['mưa, rửa xe', '(chết|tắt) máy'], ['plugCap', 'sparkPlug', 'ignitionCoil']],
    // Engine and fuel
    ['Hao xăng', ['(hao|tốn|ăn|ngốn|uống) (xăng|nhiên liệu), (mau|nhanh) hết xăng'], ['airFilter', 'sparkPlug', 'injector', 'oxygenSensor', 'carburetor']],
    ['Hụt ga', [THROTTLE, `hụt, hụp, ngộp, khựng, sặc, òa, ${NOT} (lên|đều|bốc)`], ['airFilter', 'sparkPlug', 'fuelFilter', 'injector', 'fuelPump']],
    ['Chết máy giữa đường', ['(chết|tắt) máy, tự tắt'], ['sparkPlug', 'fuelPump', 'airFilter', 'fuelFilter', 'ignitionCoil']],
    ['Không giữ ga lăng ti', ['ga (lăng|răng) ti, cầm chừng, không tải, (nhả|buông|giảm|hạ|thả) ga, dừng đèn đỏ', `${NOT} (đều|giữ|có|ổn), mất, (chết|tắt) máy, yếu, thấp`], ['idleValve', 'sparkPlug', 'airFilter', 'throttleBody', 'carburetor']],
    ['Òa ga', ['(òa|rồ|vọt|rú) ga, tự (lên|tăng) ga, ga tự'], ['idleValve', 'throttleCable', 'intakeManifold', 'throttleSensor']],
    ['Tay ga nặng, kẹt', [`(kẹt|nặng|dính|rít) [tay] ga, ga [bị] (kẹt|nặng|cứng|rít|rơ), ga ${NOT} (trả|về|hồi)`], ['throttleCable', 'throttleTube']],
    ['Máy yếu', [`(máy|xe|chạy) [bị] (yếu|ì|lì|đuối), (yếu|ì|lì) máy, ${NOT} bốc, ì ạch, (leo|lên) dốc`], ['airFilter', 'sparkPlug', 'roller', 'clutchPlate', 'clutchShoe', 'pistonRing']],
    ['Máy nổ không đều', [`bỏ (máy|lửa), nổ ${NOT} đều, lụp bụp, giật cục, cà giật`], ['sparkPlug', 'injector', 'airFilter', 'ignitionCoil']],
    ['Khói trắng', ['khói [màu] (trắng|xanh), (ra|có|nhả|phun|xịt) khói'], ['pistonRing', 'valveSeal', 'piston', 'cylinder']],
    ['Khói đen', ['[ra|có|nhả] khói [màu] đen, (bugi|pô) [bị] (đen|đóng muội), (dư|thừa) xăng'], ['airFilter', 'sparkPlug', 'injector', 'carburetor']],
    ['Hao dầu máy', [`(hao|ăn|tốn|hụt|cạn|mau hết|nhanh hết|lên) ${OIL}`], ['pistonRing', 'valveSeal', 'piston', 'engineOil']],
    ['Rò dầu máy', [OIL, LEAK], ['seal', 'crankcaseGasket', 'drainBolt', 'headCoverGasket', 'gasketKit', 'gasket']],
    ['Rò dầu đầu quy lát', ['đầu bò, quy lát, đầu máy', OIL, LEAK], ['headCoverGasket', 'headGasket']],
    ['Dầu máy bẩn', [`${OIL} [máy] [bị] (đen|bẩn|dơ|loãng|đặc), (đến|tới) (hạn|kỳ), bảo dưỡng [định kỳ]`], ['engineOil', 'oilFilter', 'airFilter', 'sparkPlug', 'gearOil']],
    ['Nước lẫn vào dầu', [OIL, 'cà phê sữa, trắng đục, lẫn nước, màu sữa'], ['waterPumpSeal', 'headGasket', 'engineOil']],
    ['Ốc xả dầu tuôn ren', ['(tuôn|trờn|nhờn|lờn|cháy|toét) (ren|răng)'], ['drainBolt', 'bolt']],
    ['Máy nóng', [`(${ENGINE}|xe) [bị|rất|quá|nhanh|mau] nóng, nóng máy, quá nhiệt, sôi nước`], ['coolant', 'engineOil', 'waterPump', 'radiator', 'thermostat', 'coolingFan']],
    ['Đèn nhiệt độ báo đỏ', ['nhiệt [độ]', 'báo, đèn, cao'], ['coolant', 'thermostat', 'waterPump', 'radiator', 'temperatureSensor']],
    ['Hao nước làm mát', ['nước [làm] mát, két nước, nước xanh', `${LEAK}, hao, cạn, tụt`], ['waterPumpSeal', 'coolant', 'coolantHose', 'radiator', 'radiatorCap']],
    ['Quạt không quay', ['quạt', DEAD], ['coolingFan', 'temperatureSensor', 'relay']],
    ['Máy kêu', [`${ENGINE}, đầu bò, cam, cò`, NOISE], ['camChain', 'camTensioner', 'rockerArm', 'valve', 'engineOil']],
    ['Lột dên, bó máy', ['(lột|rơ|kêu) (dên|biên), (bó|kẹt|cứng) máy, lúp pê, rúp pê'], ['connectingRod', 'crankshaft', 'piston', 'crankBearing']],
    ['Mất hơi', ['(mất|yếu|hở|tụt) (hơi|nén), hở bạc, thổi (gioăng|ron)'], ['pistonRing', 'valve', 'headGasket', 'piston']],
    ['Rò xăng', ['xăng', `${LEAK}, mùi, hôi`], ['fuelHose', 'carburetorFloat', 'carburetor', 'fuelCock', 'fuelCap']],
    ['Xăng không xuống', ['xăng', `${NOT} (xuống|lên|phun|bơm|ra), nghẹt, tắc, nghẽn`], ['fuelPump', 'fuelFilter', 'injector', 'fuelCock']],
    ['Đèn báo lỗi động cơ', ['đèn (fi|check|lỗi|vàng|cá vàng|động cơ), báo lỗi, lỗi fi, check engine'], ['oxygenSensor', 'throttleSensor', 'temperatureSensor', 'injector', 'engineControlUnit']],
    ['Ống xả kêu to', [EXHAUST, `${NOISE}, nổ, xì, thủng, mục, lủng, hở`], ['exhaustGasket', 'exhaust', 'exhaustPipe']],
    ['Bỏng ống xả', ['bỏng, phỏng'], ['exhaustGuard']],
    // Clutch and drive
    ['Rung đầu khi lên ga', [`${THROTTLE}, đề pa, khởi hành, ga đầu`, 'rung [đầu], giật, rần'], ['clutchShoe', 'clutchBell', 'roller', 'driveBelt']],
    ['Máy nổ mà xe không đi', [`nổ, ${THROTTLE}`, `${NOT} [chịu] (đi|chạy|di chuyển|nhúc nhích), bánh ${NOT} quay`], ['driveBelt', 'clutchShoe', 'clutchPlate']],
    ['Đứt dây curoa', ['xe [tay] ga', 'đứt dây'], ['driveBelt']],
    ['Nồi kêu', [CLUTCH, NOISE], ['roller', 'clutchShoe', 'clutchBell', 'slidePiece', 'driveBelt', 'clutchDamper']],
    ['Trượt côn', [`(trượt|tuột|cháy|lỳ) ${CLUTCH}, ${CLUTCH} [bị] (trượt|tuột|cháy), gào, (gằn|rống) máy, máy (gằn|rống)`], ['clutchPlate', 'clutchShoe', 'clutchSpring', 'driveBelt']],
    ['Mùi khét', ['khét'], ['clutchShoe', 'driveBelt', 'clutchPlate', 'brakeLining', 'engineOil']],
    ['Tay côn nặng', [CLUTCH, `${STIFF}, ${NOT} (cắt|ngắt|nhả)`], ['clutchCable', 'clutchPlate', 'clutchLever', 'clutchSpring']],
    ['Khó vào số', [`(khó|${NOT}) (vào|sang|vô|trả|về|chuyển) [được] số, (kẹt|cứng|hóc) số, số [bị] (cứng|kẹt|nặng|khó)`], ['clutchPlate', 'shiftFork', 'shiftDrum', 'shiftLever', 'clutchCable']],
    ['Nhảy số', ['(nhảy|trượt|tuột|rớt|trả) số'], ['shiftFork', 'shiftDrum', 'gearbox']],
    ['Hú láp', ['láp, lap, hộp số', NOISE], ['gearOil', 'finalDrive', 'gearboxBearing']],
    ['Xích chùng, kêu', [CHAIN, `chùng, tuột, giãn, dão, trùng, nhảy, rão, lỏng, trật, ${NOISE}`], ['chainKit', 'driveChain', 'chainAdjuster', 'chainLube']],
    ['Xích khô, gỉ', [CHAIN, 'khô, gỉ, sét, rỉ sét'], ['chainLube', 'driveChain', 'chainCleaner']],
    ['Nhông mòn răng', ['(mòn|nhọn|mẻ|cụt) răng, răng [bị] (mòn|nhọn|mẻ)'], ['chainKit', 'sprocket', 'rearSprocket']],
    ['Giật khi sang số', ['(sang|vào|vô|chuyển) số', 'giật'], ['wheelDamper', 'clutchPlate', 'chainKit']],
    // Wheels, suspension and steering
    ['Lốp mòn', [TIRE, 'mòn, hết gai, trơn, trượt, nứt, phù, phồng, chai, trọc, nhẵn'], ['tire']],
    ['Thủng lốp', [`${TIRE}, săm, ruột`, 'thủng, lủng, xẹp, xịt, bể, nổ'], ['innerTube', 'tire', 'patchKit', 'tireSealant']],
    ['Cán đinh', ['(cán|dính|đâm|ăn|trúng) [phải] đinh'], ['innerTube', 'tire', 'patchKit', 'tireSealant']],
    ['Lốp xuống hơi', [`(xuống|non|xì|hết|thiếu) hơi, (lốp|bánh|vỏ) [bị] (non|mềm)`], ['innerTube', 'tireValve', 'tire', 'airPump']],
    ['Bánh xe đảo', ['bánh [xe], đuôi xe, đít', LOOSE], ['wheelBearing', 'wheel', 'tire', 'swingarmBushing', 'spoke']],
    ['Bánh xe kêu', ['bánh [xe]', `${NOISE}, ro ro, ù`], ['wheelBearing', 'brakeLining', 'wheelDamper']],
    ['Cong vành', ['vành, niềng, mâm', 'cong, vênh, méo, móp, đảo'], ['wheel', 'spoke']],
    ['Giảm xóc chảy dầu', [FORK, OIL, LEAK], ['forkSeal', 'shockAbsorber', 'forkOil', 'forkTube']],
    ['Giảm xóc kêu, cứng', [FORK, `${NOISE}, ${STIFF}, yếu, mềm, sụp, lún, kịch, liệt`], ['shockAbsorber', 'forkSpring', 'forkOil', 'shockBushing']],
    ['Xe xóc khi qua ổ gà', ['ổ gà, gờ giảm tốc, đường (xấu|xóc), (xe|đi|bị|rất) xóc, dằn, tưng, sập gầm, chở nặng'], ['shockAbsorber', 'steeringBearing', 'forkSpring', 'forkOil']],
    ['Tay lái nặng', [STEERING, `${STIFF}, khó`], ['steeringBearing', 'tire', 'steeringStem']],
    ['Tay lái rung lắc', [STEERING, `${LOOSE}, ${NOISE}`], ['steeringBearing', 'wheelBearing', 'tire', 'shockAbsorber']],
    ['Xe lệch lái', [STEERING, 'lệch, xỉa, nhao, vẹo'], ['steeringStem', 'forkTube', 'handlebar', 'steeringBearing']],
    // Lights and instruments
    ['Đèn không sáng', ['đèn [pha]', `${DEAD}, cháy, đứt bóng`], ['headlightBulb', 'headlight', 'lightSwitch', 'fuse']],
    ['Đèn tối', ['đèn [pha]', 'tối, mờ, yếu, ố'], ['headlightBulb', 'headlight', 'battery', 'regulator']],
    ['Đèn chập chờn', ['đèn [pha]', 'chập chờn, nhấp nháy, lúc sáng lúc (tắt|không)'], ['regulator', 'headlightBulb', 'battery', 'bulbSocket']],
    ['Hay cháy bóng đèn', ['(hay|thường) [bị] (cháy|đứt) (bóng|đèn), (cháy|đứt) bóng [đèn] (liên tục|hoài)'], ['regulator', 'headlightBulb']],
    ['Đèn phanh không sáng', [`đèn (${BRAKE}|hậu|sau|stop)`, `${DEAD}, cháy, sáng (hoài|liên tục)`], ['tailBulb', 'brakeSwitch', 'tailLight']],
    ['Xi nhan không nháy', [`[đèn] ${SIGNAL}`, `${NOT} (nháy|chớp|kêu), (nháy|chớp) (nhanh|chậm), ${DEAD}`], ['flasher', 'signalBulb', 'signalSwitch', 'turnSignal']],
    ['Đèn hấp hơi nước', ['đèn [pha]', 'hấp hơi, đọng nước, (vào|vô) nước'], ['headlight', 'lampLens']],
    ['Còi không kêu', [HORN, `${NOT} kêu, rè, kêu (nhỏ|bé|yếu), câm, ${DEAD}`], ['horn', 'hornSwitch', 'battery']],
    ['Đồng hồ tốc độ không chạy', [`${METER}, kim (tốc độ|km|đồng hồ)`, `${DEAD}, sai, loạn`], ['speedometerCable', 'meterGear', 'speedSensor', 'speedometer']],
    ['Kim xăng báo sai', ['(kim|vạch|đồng hồ|báo) xăng', `${DEAD}, sai, loạn, ảo, ${NOT} (đúng|chuẩn)`], ['fuelSender', 'fuelGauge']],
    ['Đèn báo số không sáng', ['đèn [báo] số', DEAD], ['gearSwitch', 'bulb']],
    ['Mặt đồng hồ mờ', [METER, 'mờ, ố, rạn, nứt, xước'], ['meterLens', 'speedometer']],
    // Locks and body
    ['Ổ khóa kẹt', ['[ổ] khóa', `${STIFF}, lờn, nhờn, (khó|${NOT}) (mở|vặn), bị (phá|bẻ|cạy)`], ['ignitionLock', 'key', 'rustRemover']],
    ['Mất chìa khóa', ['(mất|rơi|gãy|rớt) chìa [khóa]'], ['key', 'ignitionLock', 'smartKey']],
    ['Khóa thông minh không nhận', ['smartkey, smart key, remote, khóa thông minh', `${DEAD}, hết pin, yếu`], ['keyBattery', 'smartKey', 'battery']],
    ['Không mở được yên', ['yên, cốp', `(khó|${NOT}) (mở|đóng|khóa), (mở|đóng) ${NOT}, kẹt`], ['seatLock', 'seatCable', 'seatHinge']],
    ['Yên rách', ['yên', 'rách, nứt, thấm nước, mèo cào, bong, sờn'], ['seatCover', 'seat']],
    ['Dàn nhựa kêu, xuống màu', ['dàn (áo|nhựa), nhựa', `${NOISE}, (bạc|phai|xuống) màu, trầy, xước`], ['fairingKit', 'clip', 'sideCover']],
    ['Xe bị ngã', ['(ngã|té|đổ|đụng|tông) xe, xe [bị] (ngã|té), va (quẹt|chạm)'], ['mirror', 'brakeLever', 'sideCover', 'frontCover', 'footrest']],
    ['Gương lỏng, vỡ', [MIRROR, `${BROKEN}, lỏng, rung`], ['mirror']],
    ['Chân chống không bật lên', ['chân chống', `${NOT} (bật|gạt|lên|giữ|tự), xệ, lỏng, sệ, quẹt`], ['standSpring', 'stand']],
    ['Gạt chân chống không tắt máy', ['chân chống', `(tắt|chết) máy, ${NOT} (nổ|đề)`], ['standSwitch']],
    ['Gác chân mòn, trơn', ['(gác|để) chân', 'mòn, trơn, rách'], ['footrestRubber', 'footrest']],
    ['Tê tay khi chạy', ['(tê|mỏi|trơn) tay'], ['grip', 'barEnd', 'engineBushing']],
    ['Xe rung khi chạy', ['(xe|máy|sườn) [bị|chạy] rung, rung (máy|xe|sườn)'], ['engineBushing', 'roller', 'clutchShoe', 'wheelBearing']],
    ['Hộp xích kêu', [`(hộp|cạc te) ${CHAIN}`, NOISE], ['chainCase', 'chainKit', 'chainSlider']],
    ['Xích cam kêu', [`${CHAIN} cam`, `${NOISE}, chùng, dão, giãn`], ['camChain', 'camTensioner', 'camChainGuide']],
    ['Bơm xăng kêu', ['bơm xăng', `${NOISE}, yếu`], ['fuelPump', 'fuelFilter']],
    ['Nắp xăng bị kẹt', ['nắp [bình] xăng', `kẹt, hở, (khó|${NOT}) (mở|đóng)`], ['fuelCap', 'seatCable']],
    ['Xăng bẩn, lẫn nước', ['xăng [bị] (bẩn|dơ|dỏm|lẫn nước|có nước|có cặn)'], ['fuelFilter', 'fuelCleaner', 'injector']],
    ['Càng sau rơ', ['càng sau, gắp', `${LOOSE}, ${NOISE}`], ['swingarmBushing', 'swingarmPivot', 'swingarm']],
    ['Không tự ngắt máy khi dừng', ['idling [stop]', DEAD], ['battery', 'killSwitch', 'temperatureSensor']],
    ['Mất tốc độ tối đa', [`(mất|thiếu|yếu) [nước] hậu, chạy ${NOT} nhanh, ${NOT} lên tốc`], ['driveBelt', 'roller', 'airFilter', 'clutchSpring']],
    ['Bắn bùn nước', ['(bắn|văng|tạt) (bùn|nước|sình)'], ['fender', 'mudFlap']],
    ['Ốc gỉ sét', ['ốc, bu lông', 'gỉ, sét, rỉ sét'], ['rustRemover', 'bolt']],
    ['Cháy cầu chì', ['cầu chì', 'cháy, đứt, nổ'], ['fuse', 'regulator', 'wiringHarness']],
    ['Rò dầu láp', ['láp, lap, hộp số', OIL, LEAK], ['gearboxSeal', 'gearOil']],
    ['Đĩa phanh mòn, xước', [`(đĩa|dĩa) ${BRAKE}`, 'mòn, xước, cong, vênh, có rãnh'], ['brakeDisc', 'brakePad']],
    ['Sợ mất trộm xe', ['(sợ|bị|tránh) (trộm|mất xe|mất cắp|mất trộm)'], ['alarm', 'discLock', 'smartKey']]
];
