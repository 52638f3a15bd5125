import { captures, type Files, notIn, textOf } from './project';

const PINNED = '36';

/** docs/android.md says what has to change before it may rise. */
export function checkTargetSdk(files: Files): string[] {
    const settings = captures(textOf(files, '.gradle'), /^\s*targetSdk(?:Version)?[ =]+(\S+)/gm);
    const level = notIn(settings, ['rootProject.ext.targetSdkVersion']).join(' and ');
    return level === PINNED ? [] : [`targetSdk must stay ${PINNED}, but is ${level || 'not set'}`];
}
