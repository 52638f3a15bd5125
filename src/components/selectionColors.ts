import type { Palette } from '@/theme';

/** A chosen thing inverts. Its text takes the `onAccent` tone. */
export const selectionColors = ({ accent, card, outline }: Palette, chosen: boolean) => ({
    backgroundColor: chosen ? accent : card,
    borderColor: chosen ? accent : outline,
});
