import { readFile } from 'node:fs/promises';
import { palette } from '@kho-zin/contract';
import sharp from 'sharp';

/** Draws the front of a repair shop with one of the app's bike pictures. `signText` is not XML-escaped. */
export async function drawShopPicture(signText: string, signColor: string, bikeName: string): Promise<Buffer> {
    const tires = [250, 340, 430].map((y) => `<circle cx="115" cy="${y}" r="32"/><circle cx="685" cy="${y}" r="32"/>`);
    const background = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
        <rect width="800" height="600" fill="wheat"/><rect y="500" width="800" height="100" fill="darkgray"/>
        <rect x="60" y="180" width="680" height="320" fill="gainsboro"/>
        <rect x="40" y="40" width="720" height="140" rx="10" fill="${signColor}"/>
        <g fill="none" stroke="${palette.ink}" stroke-width="16">${tires.join('')}</g>
        <g font-family="sans-serif" font-weight="bold" text-anchor="middle">
            <text x="400" y="108" font-size="40" fill="white">${signText.toUpperCase()}</text>
            <text x="400" y="152" font-size="22" fill="${palette.goldLight}">SỬA CHỮA · BẢO DƯỠNG · ẢNH MẪU</text>
        </g>
    </svg>`;
    const bikeUrl = new URL(`../../../../mobile/assets/bikes/${bikeName}.webp`, import.meta.url);
    const bike = await sharp(await readFile(bikeUrl))
        .resize(520)
        .png()
        .toBuffer();
    return sharp(Buffer.from(background))
        .composite([{ input: bike, left: 140, top: 235 }])
        .jpeg()
        .toBuffer();
}
