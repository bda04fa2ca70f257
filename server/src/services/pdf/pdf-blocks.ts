import { palette } from '@kho-zin/contract';
import {
    applyTextStyle,
    BLOCK_GAP,
    CONTENT_WIDTH,
    drawRule,
    ensureVerticalSpace,
    PAGE_MARGIN,
    type Pdf,
    type TextStyle
} from './pdf-document';

const FIELD_LABEL_WIDTH = 130;
const FIELD_GAP = 3;
const SIGNATURE_HEIGHT = 100;

export interface PdfParty {
    heading: string;
    name: string;
    details: string[];
}

/** Draws `items` in equal columns and moves below the tallest. */
function drawColumns<Item>(pdf: Pdf, items: Item[], drawItem: (item: Item, width: number) => void): void {
    const top = pdf.y;
    const width = (CONTENT_WIDTH - BLOCK_GAP * (items.length - 1)) / items.length;
    let bottom = top;
    items.forEach((item, index) => {
        pdf.x = PAGE_MARGIN + index * (width + BLOCK_GAP);
        pdf.y = top;
        drawItem(item, width);
        bottom = Math.max(bottom, pdf.y);
    });
    pdf.y = bottom + BLOCK_GAP;
}

export function drawHeader(pdf: Pdf, title: string, subtitle: string): void {
    const top = pdf.y;
    applyTextStyle(pdf, 'brand').text('Kho Zin', PAGE_MARGIN, top, { width: CONTENT_WIDTH, align: 'right' });
    applyTextStyle(pdf, 'title').text(title, PAGE_MARGIN, top);
    applyTextStyle(pdf, 'body').text(subtitle);
    drawRule(pdf, pdf.y + BLOCK_GAP / 2, palette.brand, 1.5);
    pdf.y += BLOCK_GAP * 1.5;
}

export function drawParties(pdf: Pdf, parties: PdfParty[]): void {
    drawColumns(pdf, parties, ({ heading, name, details }, width) => {
        applyTextStyle(pdf, 'heading').text(heading.toUpperCase(), { width, paragraphGap: FIELD_GAP });
        applyTextStyle(pdf, 'strong').text(name, { width });
        applyTextStyle(pdf, 'body').text(details.join('\n'), { width });
    });
}

export function drawFields(pdf: Pdf, fields: { label: string; value: string }[]): void {
    const width = CONTENT_WIDTH - FIELD_LABEL_WIDTH;
    for (const { label, value } of fields) {
        ensureVerticalSpace(pdf, applyTextStyle(pdf, 'strong').heightOfString(value, { width }));
        const top = pdf.y;
        applyTextStyle(pdf, 'body').text(label, PAGE_MARGIN, top);
        applyTextStyle(pdf, 'strong').text(value, PAGE_MARGIN + FIELD_LABEL_WIDTH, top, { width });
        pdf.y += FIELD_GAP;
    }
    pdf.y += BLOCK_GAP - FIELD_GAP;
}

export function drawParagraph(pdf: Pdf, text: string, style: TextStyle = 'body'): void {
    applyTextStyle(pdf, style).text(text, PAGE_MARGIN, pdf.y, { width: CONTENT_WIDTH });
    pdf.y += BLOCK_GAP;
}

/** Draws `declaration` and the signature spaces on one page, so that nobody signs an otherwise empty page. */
export function drawSignatures(pdf: Pdf, declaration: string, signerRoles: string[]): void {
    const declarationHeight = applyTextStyle(pdf, 'body').heightOfString(declaration, { width: CONTENT_WIDTH });
    ensureVerticalSpace(pdf, declarationHeight + BLOCK_GAP + SIGNATURE_HEIGHT);
    drawParagraph(pdf, declaration);
    const top = pdf.y;
    drawColumns(pdf, signerRoles, (signerRole, width) => {
        applyTextStyle(pdf, 'strong').text(signerRole, { width, align: 'center' });
        applyTextStyle(pdf, 'caption').text('(Ký, ghi rõ họ tên)', { width, align: 'center' });
    });
    pdf.y = top + SIGNATURE_HEIGHT;
}
