import { avatarColors, darkColors, darkTones, gradients, lightColors, lightTones, palette } from '../src/design';

const MIN_CONTRAST = 4.5;
const TEXT_COLORS = [
    'text',
    'textSecondary',
    'textMuted',
    'brandText',
    'goldText',
    'success',
    'warning',
    'danger'
] as const;
const BACKGROUNDS = ['page', 'surface', 'inset', 'brandWash', 'goldWash'] as const;

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
    const getChannel = (offset: number) => {
        const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
        return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    };
    return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrast(foreground: string, background: string) {
    const luminances = [getLuminance(foreground), getLuminance(background)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastBackgrounds(foreground: string, backgrounds: readonly string[]) {
    return backgrounds.filter((background) => !(getContrast(foreground, background) >= MIN_CONTRAST));
}

test('the contrast of black on white is 21', () => {
    expect(getContrast(palette.black, palette.white)).toBeCloseTo(21);
});

describe.each([
    ['light', lightColors, lightTones],
    ['dark', darkColors, darkTones]
])('%s scheme', (_scheme, colors, tones) => {
    test.each(TEXT_COLORS)('%s is readable on every background', (textColor) => {
        const backgrounds = BACKGROUNDS.map((name) => colors[name]);
        expect(findLowContrastBackgrounds(colors[textColor], backgrounds)).toEqual([]);
    });

    test.each(Object.entries(tones))('%s ink is readable on its tint and on a card', (_tone, { ink, tint }) => {
        expect(findLowContrastBackgrounds(ink, [tint, colors.surface])).toEqual([]);
    });
});

test('white is readable on every solid tone, avatar color and dark gradient', () => {
    const solidColors = Object.values(lightTones).flatMap(({ solid, solidDeep }) => [solid, solidDeep]);
    const backgrounds = [...solidColors, ...avatarColors, ...gradients.brand, ...gradients.navy];
    expect(findLowContrastBackgrounds(palette.white, backgrounds)).toEqual([]);
});

test('gold text is readable on the brand gradient', () => {
    expect(findLowContrastBackgrounds(palette.goldOnBrand, gradients.brand)).toEqual([]);
});

test('deep red is readable on the gold gradient', () => {
    expect(findLowContrastBackgrounds(palette.brandDeep, gradients.gold)).toEqual([]);
});
