import type { Context } from '../context';
import { deleteUnusedListingImages } from '../services/catalog';
import { deleteOldImports, IMPORT_JOB_NAME, resumeImports, runImportJob } from '../services/imports';
import type { JobDefinition } from '../services/jobs';

async function deleteOldCatalogUploads(context: Context): Promise<number> {
    return (await deleteOldImports(context)) + (await deleteUnusedListingImages(context));
}

export const importsJobs: JobDefinition[] = [
    { name: IMPORT_JOB_NAME, title: 'Kiểm tra và nhập tệp danh mục', run: runImportJob },
    { name: 'resume-imports', title: 'Chạy lại lượt nhập bị gián đoạn', cron: '* * * * *', run: resumeImports },
    {
        name: 'delete-catalog-uploads',
        title: 'Dọn tệp nhập cũ và ảnh sản phẩm chưa dùng',
        cron: '40 3 * * *',
        run: deleteOldCatalogUploads
    }
];
