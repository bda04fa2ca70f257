import sharp from 'sharp';
import { readArtFile } from '../sample-context';

const WHITE_THRESHOLD = 246;
const WORKBENCH_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="780" height="600">
    <radialGradient id="light" cx="45%" cy="40%" r="80%"><stop stop-color="#c9ab80"/><stop offset="1" stop-color="#80653f"/></radialGradient>
    <radialGradient id="shadow"><stop offset="0.4" stop-opacity="0.4"/><stop offset="1" stop-opacity="0"/></radialGradient>
    <rect width="780" height="600" fill="url(#light)"/>
    <path d="M0 130 780 40M0 340 780 250M0 550 780 460" stroke="#5f482a" stroke-width="3" opacity="0.6"/>
    <ellipse cx="410" cy="330" rx="260" ry="270" fill="url(#shadow)"/>
</svg>`;

/** Draws a part of dev/art, darkened by wear, on a workbench: what a mechanic would photograph. */
export async function drawWornPartPhoto(artPath: string): Promise<Buffer> {
    const art = sharp(await readArtFile(artPath)).resize(580, 580, { fit: 'inside' });
    // The pictures have a white background and no alpha channel.
    const background = await art.clone().threshold(WHITE_THRESHOLD).png().toBuffer();
    const mask = await sharp(background).negate().median(5).extractChannel(0).png().toBuffer();
    const darkened = await art.modulate({ brightness: 0.55 }).png().toBuffer();
    const part = await sharp(darkened).joinChannel(mask).png().toBuffer();
    return sharp(Buffer.from(WORKBENCH_SVG))
        .composite([{ input: part }])
        .jpeg()
        .toBuffer();
}
