const MINUS_SIGN = '\u2212';
const NO_BREAK_SPACE = '\u00a0';

/** Formats an integer with Vietnamese digit grouping: 185000 becomes "185.000". */
export function formatNumber(value: number): string {
    const digits = String(Math.abs(Math.round(value))).replace(/\B(?=(\d{3})+$)/g, '.');
    return value < 0 ? MINUS_SIGN + digits : digits;
}

export function formatSignedNumber(value: number): string {
    return value > 0 ? `+${formatNumber(value)}` : formatNumber(value);
}

export function formatMoney(amount: number): string {
    return `${formatNumber(amount)}${NO_BREAK_SPACE}₫`;
}
