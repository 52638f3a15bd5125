import { nameKey } from './names';

// Letters that Unicode does not split into a plain letter and an accent.
const PLAIN: Record<string, string> = { æ: 'ae', đ: 'd', ł: 'l', ø: 'o', œ: 'oe', ς: 'σ' };
const NOT_PLAIN = new RegExp(`[\\u0300-\\u036F'’${Object.keys(PLAIN).join('')}]`, 'g');

const wordsOf = (text: string) =>
    nameKey(text)
        .normalize('NFD')
        .replace(NOT_PLAIN, (character) => PLAIN[character] ?? '')
        .split(' ');

/** A name without its case, accents, apostrophes and spaces. Worked out once for each name. */
export const searchKey = (name: string) => wordsOf(name).join('');

/** Tests search keys for every word of the query, in any order. */
export function matcherFor(query: string) {
    const words = wordsOf(query);
    return (key: string) => words.every((word) => key.includes(word));
}
