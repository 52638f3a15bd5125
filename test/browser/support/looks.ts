/** The settings that every screen has to work in. */
export const LOOKS = [
    { name: 'light', colorScheme: 'light', width: 390, height: 844, fontScale: 1 },
    { name: 'dark', colorScheme: 'dark', width: 390, height: 844, fontScale: 1 },
    { name: '320 dp at 200% text', colorScheme: 'light', width: 320, height: 640, fontScale: 2 },
    { name: 'landscape', colorScheme: 'dark', width: 740, height: 360, fontScale: 1 },
];
