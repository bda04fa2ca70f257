import bwip from 'bwip-js';

/** Draws a label for `openApp({ cameraImage })`. `symbology` is a bwip-js encoder name. */
export function drawBarcode(symbology: string, text: string) {
    return bwip.toBuffer({ bcid: symbology, text, scale: 4, padding: 10, backgroundcolor: 'FFFFFF' });
}
