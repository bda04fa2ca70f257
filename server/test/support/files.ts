import { createPdf } from '../../src/services/pdf';

export async function createPhotoFile({ width = 64, height = 48 } = {}) {
    const { default: sharp } = await import('sharp');
    const bytes = await sharp({ create: { width, height, channels: 3, background: 'gray' } })
        .jpeg()
        .toBuffer();
    return { bytes, name: 'ảnh.jpg' };
}

export async function createPdfFile(pageCount: number) {
    const bytes = await createPdf('Biên bản thử', (pdf) => {
        for (let index = 1; index < pageCount; index++) pdf.addPage();
    });
    return { bytes, name: 'biên bản.pdf' };
}
