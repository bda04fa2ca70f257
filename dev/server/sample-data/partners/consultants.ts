import { createConsultant } from '../../../../server/src/services/consultants';
import type { SampleContext } from '../sample-context';

const CONSULTANTS = [
    ['Bàn tư vấn xe ga Honda', 'Bộ nồi, dây curoa và dàn nhựa Air Blade, Vision, SH', '07:30 – 21:00 hằng ngày'],
    ['Bàn tư vấn xe số, côn tay', 'Nhông sên dĩa, bộ côn và hộp số Wave, Winner, Exciter', '07:30 – 21:00 hằng ngày'],
    ['Bàn tư vấn Yamaha', 'Mã phụ tùng và mã thay thế cho Sirius, Grande, NVX', '08:00 – 18:00 hằng ngày'],
    ['Bàn điện và phun xăng', 'Đọc lỗi FI, kim phun, IC, sạc và khóa thông minh', '08:00 – 17:00, nghỉ Chủ nhật'],
    ['Bàn phanh và giảm xóc', 'Má phanh, heo dầu, ABS và phuộc trước sau', '08:00 – 17:00, nghỉ Chủ nhật'],
    ['Bàn tra mã theo số khung', 'Tìm đúng đời xe, đúng màu dàn áo trước khi đặt', '07:00 – 22:00 hằng ngày'],
    ['Bàn tư vấn xe điện', 'Pin, bộ điều tốc và động cơ bánh sau', '']
] as const;

export async function seedConsultants(context: SampleContext): Promise<void> {
    for (const [index, [name, specialty, workingHours]] of CONSULTANTS.entries()) {
        const consultant = {
            name,
            specialty,
            workingHours,
            phone: `090000030${index}`,
            sortOrder: (index + 1) * 10,
            active: index < CONSULTANTS.length - 1
        };
        await createConsultant(context, context.actors.admin, consultant, null);
    }
}
