import type { KindDefinitions } from '../lexicon-types';
import { BRACKET, COVER, HANDLEBAR } from '../synonyms';

// prettier-ignore
export const BODY_KINDS = {
    fairingKit: ['Dàn áo', `(dàn|giàn|bộ) (áo|nhựa|vỏ nhựa), (vỏ|áo) nhựa, nhựa (xe|vỏ), áo xe`, ['sideCover', 'frontCover', 'legShield']],
    frontCover: ['Mặt nạ', `(ốp|nắp|chụp) [mặt] trước, ốp mặt nạ, mão, cà vạt`],
    handlebarCover: ['Ốp tay lái', `(${COVER}|bợ) (${HANDLEBAR}|đầu|đầu xe|đầu đèn|đèn pha), đầu đèn, bợ cổ, [ốp] gáy`],
    sideCover: ['Ốp sườn', `(ốp|nắp|vỏ|cốp|nhựa) (sườn|hông|thân|thân xe|cạnh), sườn`],
    legShield: ['Yếm', `[cánh|ốp|bộ] yếm, bửng, (ốp|tấm) (chắn gió|che chân), cánh (gà|bửng)`],
    innerCover: ['Ốp trong', `(ốp|hộc|yếm) (trong|giữa|ổ khóa|cổ), hộc đồ, hốc đồ`],
    tailCover: ['Ốp đuôi', `(${COVER}|nối) (đuôi|đuôi xe|đèn hậu), đuôi (xe|cá)`],
    underCover: ['Ốp gầm', `(ốp|tấm chắn|chắn|che|nắp) (gầm|bụng|lườn|dưới), lườn, mỏ cày`],
    floorPanel: ['Sàn để chân', `[ốp|tấm] sàn [để chân|xe]`],
    floorMat: ['Thảm để chân', `thảm [để chân|lót chân|lót sàn|sàn], lót (chân|sàn)`],
    fender: ['Chắn bùn', `[tấm|dè] chắn bùn, dè, vè, gác đờ bu, garde boue, gạc đờ bu, (gác|gạc) đờ bù`, ['mudFlap']],
    mudFlap: ['Chắn bùn phụ', `(dè|vè|chắn bùn) (con|phụ|trong|lửng)`, ['fender']],
    windscreen: ['Kính chắn gió', `(kính|kiếng|mica) [chắn] gió, chắn gió`],
    seat: ['Yên xe', `yên, (đệm|nệm|mút) (yên|ngồi)`],
    seatCover: ['Vỏ yên', `(da|vỏ|bọc|áo|lưới|simili|da bọc|vỏ bọc|tấm bọc|bao) yên`, ['seat']],
    seatHinge: ['Bản lề yên', `(bản lề|pát|bát|chốt|ty|ben) yên`],
    storageBox: ['Hộp chứa đồ', `cốp [xe], (hộp|hộc|ngăn) (chứa|đựng|để) đồ, u box, thùng cốp`],
    grabRail: ['Tay dắt', `tay (dắt|xách|vịn|nâng), tay nắm sau, cản sau, cảng [sau]`],
    luggageRack: ['Baga', `(ba ga|bagage|gác ba ga) [giữa], giá (chở hàng|đèo hàng|để hàng|để đồ|hành lý)`],
    basket: ['Giỏ xe', `giỏ, rổ, rọ xe`],
    hook: ['Móc treo đồ', `móc [treo] [đồ]`],
    decal: ['Tem xe', `tem [dán|rời|trùm], decal, đề can, nhãn dán`, ['emblem']],
    emblem: ['Logo', `lô gô, (tem|chữ) nổi, biểu tượng, phù hiệu`, ['decal']],
    plateHolder: ['Khung biển số', `(khung|${BRACKET}|ốp|ép|viền) (biển|bảng) số`],
    reflector: ['Phản quang', `(tấm|miếng|đèn) phản quang, mắt mèo`],
    crashBar: ['Khung chống đổ', `chống đổ, (khung|cản) bảo vệ`]
} satisfies KindDefinitions;
