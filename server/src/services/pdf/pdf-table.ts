import { lightColors, sumAmounts } from '@kho-zin/contract';
import {
    applyTextStyle,
    BLOCK_GAP,
    CONTENT_WIDTH,
    drawRule,
    ensureVerticalSpace,
    PAGE_MARGIN,
    type Pdf
} from './pdf-document';

const CELL_PADDING = 4;

interface PdfColumn {
    title: string;
    /** The column's share of the page width, relative to the other columns. */
    weight: number;
    align?: 'left' | 'center' | 'right';
}

export interface PdfTable {
    columns: PdfColumn[];
    rows: string[][];
    totalRow?: string[];
}

interface RowLayout {
    height: number;
    draw(): void;
}

function layOutRow(pdf: Pdf, columns: PdfColumn[], texts: string[], style: 'body' | 'strong'): RowLayout {
    const weights = columns.map((column) => column.weight);
    const scale = CONTENT_WIDTH / sumAmounts(weights);
    const cells = columns.map(({ weight, align }, index) => ({
        text: (texts[index] ?? '').replace(/\s+/g, ' '),
        x: PAGE_MARGIN + sumAmounts(weights.slice(0, index)) * scale + CELL_PADDING,
        options: { width: weight * scale - 2 * CELL_PADDING, align }
    }));
    applyTextStyle(pdf, style);
    const height = Math.max(...cells.map(({ text, options }) => pdf.heightOfString(text, options))) + 2 * CELL_PADDING;
    return {
        height,
        draw() {
            const top = pdf.y;
            if (style === 'strong') pdf.rect(PAGE_MARGIN, top, CONTENT_WIDTH, height).fill(lightColors.inset);
            applyTextStyle(pdf, style);
            for (const { text, x, options } of cells) pdf.text(text, x, top + CELL_PADDING, options);
            drawRule(pdf, top + height, lightColors.border, 0.75);
            pdf.y = top + height;
        }
    };
}

/** Draws a table that continues on new pages, with its header row repeated on each. */
export function drawTable(pdf: Pdf, { columns, rows, totalRow }: PdfTable): void {
    const titles = columns.map((column) => column.title);
    const header = layOutRow(pdf, columns, titles, 'strong');
    const bodyRows = rows.map((row) => layOutRow(pdf, columns, row, 'body'));
    if (totalRow) bodyRows.push(layOutRow(pdf, columns, totalRow, 'strong'));

    ensureVerticalSpace(pdf, header.height + (bodyRows[0]?.height ?? 0));
    header.draw();
    for (const row of bodyRows) {
        if (ensureVerticalSpace(pdf, row.height)) header.draw();
        row.draw();
    }
    pdf.y += BLOCK_GAP;
}
