import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// By default the decoder loads its WebAssembly from a CDN.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

/** Returns the text of the QR code in a PNG image, or undefined when it has none. */
export async function decodeQrCode(png: Buffer) {
    const [result] = await readBarcodes(png, { formats: ['QRCode'] });
    return result?.text;
}
