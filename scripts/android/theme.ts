import { existsSync } from 'node:fs';
import path from 'node:path';
import { SIZE, TYPE } from '@/theme';
import { captures, type Files, ROOT, textOf } from './project';

function styleItem(files: Files, style: string, item: string) {
    const styles = textOf(files, 'values/styles.xml');
    const [body = ''] = captures(styles, new RegExp(`<style name="${style}"(.+?)</style>`, 'gs'));
    return captures(body, new RegExp(`name="${item}">(.+?)<`, 'g'))[0];
}

/** What the browser takes from the theme, but Android from its own resources. */
export function checkTheme(files: Files): string[] {
    const families = new Set(Object.values(TYPE).map(({ fontFamily }) => fontFamily));
    const problems = [...families]
        .map((family) => `assets/fonts/${family}.ttf`)
        .filter((font) => !existsSync(path.join(ROOT, font)))
        .map((font) => `${font} does not exist`);

    const slider = styleItem(files, 'AppTheme', 'seekBarStyle')?.replace('@style/', '');
    if (!slider || styleItem(files, slider, 'android:minHeight') !== `${SIZE.target}dp`) {
        problems.push(`A slider's touch target is not ${SIZE.target} dp high`);
    }
    return problems;
}
