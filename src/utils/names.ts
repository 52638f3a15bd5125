// Control codes, and the direction overrides that would turn our own sentences around.
const CONTROLS = /(?!\s)[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;
// Joiners, variation selectors, and the fillers that draw as nothing.
const UNSEEN = /\p{Default_Ignorable_Code_Point}|\u2800/gu;

/** A name as it is stored and shown. */
export const tidyName = (name: string) =>
    name.replace(CONTROLS, '').normalize('NFC').trim().replace(/\s+/g, ' ');

/** Equal for names that differ only in case, spacing or encoding. Upper-casing first folds ß. */
export const nameKey = (name: string) =>
    tidyName(name.replace(UNSEEN, '')).normalize('NFKC').toUpperCase().toLowerCase();

// Hermes has no Intl.Segmenter. A character is a flag, or a base with its marks, skin tones and
// tags, and whatever is joined on to it.
const CHARACTER =
    /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D.)*/gu;

/** Counts as a reader would: an emoji is one. */
export const countCharacters = (text: string) => text.match(CHARACTER)?.length ?? 0;
