import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { lightColors, palette } from '@kho-zin/contract';

export type Pdf = PDFKit.PDFDocument;

export const PAGE_MARGIN = 44;
const A4_WIDTH = 595.28;
export const CONTENT_WIDTH = A4_WIDTH - 2 * PAGE_MARGIN;
export const BLOCK_GAP = 16;

// pdfkit's built-in fonts have no Vietnamese letters.
const FONT_MODULES = {
    regular: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
    bold: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'
};

const TEXT_STYLES = {
    title: { font: 'bold', size: 17, color: lightColors.text },
    brand: { font: 'bold', size: 17, color: palette.brand },
    heading: { font: 'bold', size: 8.5, color: palette.brand },
    strong: { font: 'bold', size: 9.5, color: lightColors.text },
    body: { font: 'regular', size: 9.5, color: lightColors.text },
    caption: { font: 'regular', size: 8.5, color: lightColors.textSecondary }
};
export type TextStyle = keyof typeof TEXT_STYLES;

export function applyTextStyle(pdf: Pdf, style: TextStyle): Pdf {
    const { font, size, color } = TEXT_STYLES[style];
    return pdf.font(font).fontSize(size).fillColor(color);
}

/** Starts a new page unless `height` fits on the current one. Returns whether it did. */
export function ensureVerticalSpace(pdf: Pdf, height: number): boolean {
    const needsNewPage = pdf.y + height > pdf.page.maxY();
    if (needsNewPage) pdf.addPage();
    return needsNewPage;
}

export function drawRule(pdf: Pdf, y: number, color: string, lineWidth: number): void {
    pdf.moveTo(PAGE_MARGIN, y)
        .lineTo(PAGE_MARGIN + CONTENT_WIDTH, y)
        .lineWidth(lineWidth)
        .stroke(color);
}

function drawFooters(pdf: Pdf, title: string): void {
    const { count: pageCount } = pdf.bufferedPageRange();
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
        pdf.switchToPage(pageIndex);
        const y = pdf.page.maxY() + BLOCK_GAP / 2;
        // Text inside the bottom margin would start another page.
        pdf.page.margins.bottom = 0;
        applyTextStyle(pdf, 'caption')
            .text(title, PAGE_MARGIN, y)
            .text(`Trang ${pageIndex + 1}/${pageCount}`, PAGE_MARGIN, y, { width: CONTENT_WIDTH, align: 'right' });
    }
}

/** Returns an A4 PDF with Inter embedded, and with `title` and the page number in each footer. */
export async function createPdf(title: string, drawContent: (pdf: Pdf) => void): Promise<Buffer> {
    const { default: PdfDocument } = await import('pdfkit');
    const pdf = new PdfDocument({
        size: 'A4',
        margin: PAGE_MARGIN,
        bufferPages: true,
        lang: 'vi',
        info: { Title: title }
    });
    const { resolve } = createRequire(import.meta.url);
    for (const [name, moduleId] of Object.entries(FONT_MODULES)) pdf.registerFont(name, resolve(moduleId));
    drawContent(pdf.lineGap(2));
    drawFooters(pdf, title);
    pdf.end();
    return buffer(pdf);
}
