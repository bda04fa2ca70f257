import type { KindDefinitions } from '../lexicon-types';
import { AXLE, BEARING, CHAIN, GEAR, SEAL, VALVE } from '../synonyms';

// prettier-ignore
export const VALVE_TRAIN_KINDS = {
    camshaft: ['Trục cam', `(cốt|cây) cam, cam`],
    camChain: ['Xích cam', `[dây] ${CHAIN} [trục] cam, dây cam`],
    camSprocket: ['Bánh răng cam', `(${GEAR}|dĩa|đĩa) [trục|xích|sên] cam, nhông chia thì`],
    camTensioner: ['Tăng xích cam', `[cần|cục|bơm|ty|bộ] (tăng|căng|nâng căng|tăng đơ) [${CHAIN}] cam [tự động], (bộ|cụm|cần) (nâng|đẩy|điều chỉnh) (cần|độ|bộ) căng [${CHAIN}] cam`],
    camChainGuide: ['Dẫn hướng xích cam', `[thanh|cây|bánh|cao su] (dẫn hướng|dẫn|đỡ|tỳ|đè|ép|lướt) ${CHAIN} cam, (bánh|cao su|thanh) (tỳ|dẫn) cam, lưỡi lam cam`],
    camBearing: ['Vòng bi trục cam', `${BEARING} [trục|cốt] cam`, ['bearing']],
    rockerArm: ['Cò mổ', `cò [mổ] [${VALVE}], (dàn|giàn) cò, cò (cam|bi)`],
    rockerShaft: ['Trục cò mổ', `${AXLE} cò [mổ]`],
    valve: ['Xu páp', `[cây] ${VALVE}`, ['intakeValve', 'exhaustValve']],
    intakeValve: ['Xu páp nạp', `(${VALVE}|van) (nạp|hút)`, ['valve']],
    exhaustValve: ['Xu páp xả', `(${VALVE}|van) (xả|thải|thoát), ${VALVE} (lửa|nổ)`, ['valve']],
    valveSeal: ['Phớt xu páp', `(${SEAL}|sin|cao su) [thân|chân|đuôi|ghít] ${VALVE}, ${SEAL} (ghít|gít|git|thân van)`],
    valveSpring: ['Lò xo xu páp', `lò xo (${VALVE}|van)`],
    valveGuide: ['Ống dẫn hướng xu páp', `[ống] (dẫn hướng|ghít|gít) ${VALVE}, [ống] (ghít|gít)`],
    valveCotter: ['Móng hãm xu páp', `(móng|móng hãm|móng ngựa|chốt chặn) ${VALVE}, móng (ngựa|hãm)`],
    valveRetainer: ['Đế lò xo xu páp', `(đế|chén|đĩa|chén chặn|đĩa chặn|chặn) [lò xo] ${VALVE}`],
    tappetScrew: ['Vít chỉnh xu páp', `(vít|ốc) [chỉnh|điều chỉnh] (${VALVE}|cò), shim [${VALVE}]`],
    tappetCap: ['Nắp chỉnh xu páp', `nắp [chỉnh|lỗ chỉnh] ${VALVE}`],
    decompressor: ['Cam giảm áp', `[cam|cò|bộ] giảm áp`]
} satisfies KindDefinitions;
