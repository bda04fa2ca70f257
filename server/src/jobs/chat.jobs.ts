import { deleteUnsentPhotos } from '../services/chat';
import type { JobDefinition } from '../services/jobs';

export const chatJobs: JobDefinition[] = [
    { name: 'delete-unsent-photos', title: 'Dọn ảnh trò chuyện chưa gửi', cron: '30 3 * * *', run: deleteUnsentPhotos }
];
