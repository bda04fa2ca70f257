import type { JobDefinition } from '../services/jobs';
import { deleteExpiredSearchMisses, reindexStaleProducts } from '../services/search';

export const searchJobs: JobDefinition[] = [
    {
        name: 'reindex-search',
        title: 'Cập nhật chỉ mục tìm kiếm theo từ điển',
        cron: '*/5 * * * *',
        run: reindexStaleProducts
    },
    {
        name: 'delete-search-misses',
        title: 'Dọn các lượt tìm không ra kết quả đã cũ',
        cron: '40 * * * *',
        run: deleteExpiredSearchMisses
    }
];
