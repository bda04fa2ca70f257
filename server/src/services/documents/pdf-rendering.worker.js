// The child process of pdf-rendering.ts. It is JavaScript so that Node runs the same file from src/ and from dist/.
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const PAGE_DIMENSION = 1600;
const JPEG_QUALITY = 82;

function resolveAssetDirectory(name) {
    return fileURLToPath(new URL(`${name}/`, import.meta.resolve('pdfjs-dist/package.json')));
}

async function renderPage(pdf, pageNumber) {
    const page = await pdf.getPage(pageNumber);
    const pageSize = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: PAGE_DIMENSION / Math.max(pageSize.width, pageSize.height) });
    const { canvas } = pdf.canvasFactory.create(Math.round(viewport.width), Math.round(viewport.height));
    await page.render({ canvas, viewport }).promise;
    page.cleanup();
    return { bytes: await canvas.encode('jpeg', JPEG_QUALITY), width: canvas.width, height: canvas.height };
}

async function renderDocument({ bytes, maxPages, maxImagePixels }) {
    const pdf = await getDocument({
        data: new Uint8Array(bytes),
        stopAtErrors: true,
        isEvalSupported: false,
        maxImageSize: maxImagePixels,
        cMapUrl: resolveAssetDirectory('cmaps'),
        standardFontDataUrl: resolveAssetDirectory('standard_fonts'),
        wasmUrl: resolveAssetDirectory('wasm')
    }).promise;
    if (pdf.numPages > maxPages) return { outcome: 'too_long', pageCount: pdf.numPages };

    const pages = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) pages.push(await renderPage(pdf, pageNumber));
    return pages.length > 0 ? { outcome: 'rendered', pages } : { outcome: 'unreadable' };
}

const [request] = await once(process, 'message');
const result = await renderDocument(request).catch(() => ({ outcome: 'unreadable' }));
process.send(result, () => process.exit());
