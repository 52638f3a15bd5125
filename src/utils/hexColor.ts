/** `#RRGGBB` from three or six hex digits, whatever their case, spacing or missing `#`. */
export function parseHexColor(text: string): string | null {
    const typed = text.normalize('NFKC').replace(/\s/g, '').toUpperCase();
    const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(typed)?.[1];
    if (!digits) {
        return null;
    }
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
