import { Asset } from 'expo-asset';
import decoderModule from 'zxing-wasm/reader/zxing_reader.wasm';

/** In a browser, expo-camera decodes with barcode-detector, which by default loads its WebAssembly from a CDN. */
export async function configureBarcodeDecoder(): Promise<void> {
    const { prepareZXingModule } = await import('barcode-detector');
    prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderModule).uri } });
}
