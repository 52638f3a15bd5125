import { OWN_PACKAGE } from '@/config/identity';
import { CAFE, KEYBOARD, MAPS, MUSIC, SETTINGS, VIDEO, WEATHER } from './sampleApps';

// A ground colour and a white line drawing on a 48 by 48 canvas.
const ICONS: Record<string, [ground: string, path: string]> = {
    [OWN_PACKAGE]: [
        '#000000',
        'M20 15h8M20 19h8M20 24h8M20 29h8M20 33h8M15 17a11 11 0 0 0 0 14zM33 17a11 11 0 0 1 0 14z',
    ],
    [MUSIC]: ['#262626', 'M20 31V16l13-3v15M20 31a3 3 0 1 1 0-.1M33 28a3 3 0 1 1 0-.1M20 21l13-3'],
    [VIDEO]: ['#525252', 'M19 15l15 9-15 9z'],
    [MAPS]: ['#404040', 'M24 13l9 22-9-5-9 5z'],
    [WEATHER]: ['#666666', 'M17 29a7 7 0 0 1 14 0M12 29h24M18 34h12M24 14v3M14 19l2 2M34 19l-2 2'],
    [CAFE]: ['#333333', 'M15 21h16v6a8 8 0 0 1-16 0zM31 22h2a3 3 0 0 1 0 7h-2M20 13v3M26 13v3'],
    [KEYBOARD]: ['#595959', 'M12 16h24v16H12zM18 21h.1M24 21h.1M30 21h.1M19 27h10'],
    [SETTINGS]: ['#474747', 'M14 19h20M14 29h20M20 15v8M28 25v8'],
};
const PLAIN_ICON = ['#737373', 'M24 13l11 11-11 11-11-11z'];

export function iconUri(packageName: string): string {
    const [ground, path] = ICONS[packageName] ?? PLAIN_ICON;
    const svg =
        '<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="0 0 48 48">' +
        `<rect x=".5" y=".5" width="47" height="47" rx="13" fill="${ground}" stroke="#8886"/>` +
        `<path d="${path}" fill="none" stroke="#fff" stroke-width="2.4" ` +
        'stroke-linecap="round" stroke-linejoin="round"/></svg>';
    return `data:image/svg+xml;base64,${btoa(svg)}`;
}
