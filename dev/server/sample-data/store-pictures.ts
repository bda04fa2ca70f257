import { formatLocation, palette, type StoreIdentity } from '@kho-zin/contract';
import sharp from 'sharp';
import { readArtFile } from './sample-context';

/** Centre and radius of each disc on a cover. */
const COVER_DISCS = [
    { x: 575, y: 240, radius: 92 },
    { x: 775, y: 165, radius: 118 },
    { x: 965, y: 235, radius: 84 }
];

/** Draws a cover with one picture of dev/art on each disc. */
export async function drawStoreCover(color: string, picturePaths: string[]): Promise<Buffer> {
    const background = `<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="405">
        <linearGradient id="shade"><stop stop-opacity=".45"/><stop offset="1" stop-opacity="0"/></linearGradient>
        <rect width="1080" height="405" fill="${color}"/><rect width="1080" height="405" fill="url(#shade)"/>
        <path d="M560 0h520v405H380z" fill="white" opacity=".08"/>
        <path d="M528 0h14L362 405h-14z" fill="${palette.gold}"/>
        <g font-family="sans-serif" font-weight="bold" font-size="50">
            <text x="46" y="208" fill="white">HÀNG ZIN</text><text x="46" y="274" fill="${palette.goldLight}">GIÁ THỢ</text>
        </g>
        ${COVER_DISCS.map(({ x, y, radius }) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="white"/>`).join('')}
    </svg>`;
    const pictures = await Promise.all(picturePaths.map(readArtFile));
    const overlays = await Promise.all(
        COVER_DISCS.map(async ({ x, y, radius }, index) => {
            const halfSize = Math.round(radius * 0.7);
            const input = await sharp(pictures[index])
                .resize(2 * halfSize, 2 * halfSize, { fit: 'contain', background: 'transparent' })
                .png()
                .toBuffer();
            return { input, left: x - halfSize, top: y - halfSize };
        })
    );
    return sharp(Buffer.from(background)).composite(overlays).jpeg({ quality: 95 }).toBuffer();
}

/** Draws a business license that is marked as a sample. The fields of `identity` are not XML-escaped. */
export function drawSampleLicense(identity: StoreIdentity): Promise<Buffer> {
    const fields = [
        ['1. Tên cơ sở kinh doanh', identity.name.toUpperCase()],
        ['2. Mã số thuế', identity.taxCode],
        ['3. Địa điểm kinh doanh', formatLocation(identity)],
        ['4. Điện thoại', identity.phone],
        ['5. Ngành, nghề', 'Bán phụ tùng và bộ phận phụ trợ của xe máy']
    ].map(
        ([label, value], index) => `<text x="80" y="${360 + index * 88}" font-size="19">${label}</text>
            <text x="104" y="${394 + index * 88}" font-size="20" font-weight="bold">${value}</text>`
    );
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="840" height="1120" font-family="sans-serif">
        <rect width="840" height="1120" fill="ivory"/>
        <g fill="none" stroke="${palette.gold}">
            <rect x="26" y="26" width="788" height="1068" stroke-width="8"/><rect x="42" y="42" width="756" height="1036"/>
        </g>
        <g text-anchor="middle" font-weight="bold" fill="${palette.brand}">
            <text x="420" y="170" font-size="44">GIẤY CHỨNG NHẬN</text>
            <text x="420" y="222" font-size="30">ĐĂNG KÝ KINH DOANH</text>
            <text x="420" y="270" font-size="18" font-weight="normal">Bản mẫu, không có giá trị pháp lý</text>
            <text x="420" y="660" font-size="240" opacity=".07" transform="rotate(-24 420 580)">MẪU</text>
            <g transform="rotate(-12 610 930)" opacity=".8">
                <circle cx="610" cy="930" r="96" fill="none" stroke="${palette.brand}" stroke-width="6"/>
                <circle cx="610" cy="930" r="80" fill="none" stroke="${palette.brand}" stroke-width="2"/>
                <text x="610" y="946" font-size="44">MẪU</text>
            </g>
        </g>
        ${fields.join('')}
    </svg>`;
    return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
