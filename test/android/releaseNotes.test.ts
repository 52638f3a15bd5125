import { releaseNotes } from '../../scripts/releaseNotes';

test('groups what users notice, and leaves the rest out', () => {
    const notes = releaseNotes([
        'fix(panel): close on screen-off (again): for good',
        'docs(ui): explain feat: subjects',
        'feat(tile): show the state',
        'feat!: drop Android 8',
        'fixture: add a sample',
    ]);
    expect(notes.split(/\n+/)).toEqual([
        '## Features',
        '- show the state',
        '- drop Android 8',
        '## Fixes',
        '- close on screen-off (again): for good',
    ]);
});

test('says so when there is no such change', () => {
    expect(releaseNotes(['chore(build): update Gradle', ''])).toBe('Maintenance only.');
});
