import { gradients, lightColors, lightTones, palette } from '@kho-zin/contract';
import type { CSSVariablesResolver } from '@mantine/core';

function createVariables(prefix: string, tokens: object): [string, string][] {
    return Object.entries(tokens).map(([name, value]) => [
        `${prefix}-${name.replace(/[A-Z]/g, '-$&').toLowerCase()}`,
        value
    ]);
}

/** Exposes the design tokens to style sheets: `brandWash` is `--kz-brand-wash`, amber's `ink` is `--kz-amber-ink`. */
export const resolveCssVariables: CSSVariablesResolver = () => ({
    variables: Object.fromEntries([
        ...createVariables('--kz', { ...palette, ...lightColors }),
        ...Object.entries(lightTones).flatMap(([tone, colors]) => createVariables(`--kz-${tone}`, colors)),
        ...Object.entries(gradients).map(([name, stops]) => [
            `--kz-gradient-${name}`,
            `linear-gradient(160deg, ${stops.join(', ')})`
        ])
    ]),
    light: {
        '--mantine-color-placeholder': lightColors.textMuted,
        '--mantine-color-error': lightColors.danger
    },
    dark: {}
});
