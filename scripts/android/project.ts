import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

/** Text by path, with forward slashes. */
export type Files = ReadonlyMap<string, string>;

export const toSlashes = (file: string) => file.replaceAll(path.sep, '/');

const readAll = (base: string, names: string[]): Files =>
    new Map(names.map((name) => [toSlashes(name), readFileSync(path.join(base, name), 'utf8')]));

const listUnder = (folder: string, ending: RegExp) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) => ending.test(name));

export const readFolder = (folder: string, ending: RegExp) =>
    readAll(folder, listUnder(folder, ending));

/** What the checks read, by path from the project's root. */
export function readProject(): Files {
    const app = 'android/app/src';
    const sources = listUnder(path.join(ROOT, app), /\.(kt|xml)$/).map((name) => `${app}/${name}`);
    return readAll(ROOT, [
        ...sources,
        'android/build.gradle',
        'android/app/build.gradle',
        'index.js',
    ]);
}

export const filesEnding = (files: Files, ending: string) =>
    [...files].filter(([name]) => name.endsWith(ending));

/** The text of every file whose path ends so. */
export const textOf = (files: Files, ending: string) =>
    filesEnding(files, ending)
        .map(([, text]) => text)
        .join('\n');

/** The first group of each match. */
export const captures = (text: string, pattern: RegExp) =>
    [...text.matchAll(pattern)].map(([, group = '']) => group);

export const notIn = (wanted: readonly string[], present: readonly string[]) =>
    [...new Set(wanted)].filter((item) => !present.includes(item));

/** Throws, with the tool's own output, if it fails. */
export function run(command: string, args: string[]): string {
    return execFileSync(command, args, { cwd: ROOT, stdio: 'pipe', encoding: 'utf8' });
}

export function withTempFolder<Result>(work: (folder: string) => Result): Result {
    const folder = mkdtempSync(path.join(tmpdir(), 'thumbwheel-'));
    try {
        return work(folder);
    } finally {
        rmSync(folder, { recursive: true });
    }
}
