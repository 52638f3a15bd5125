import { buildCatalog, searchCatalog } from '@/services/appCatalog';

const LABELS = [
    'YouTube Music',
    'Météo',
    'Łódź',
    'Straße',
    'İşCep',
    'McDonald’s',
    'C++ (beta)',
    '地图',
];
const app = (label, packageName = `org.${label}`) => ({ label, packageName });
const labelsOf = (entries) => entries.map(({ label }) => label);

test.each([
    ['  METEO ', 'Météo'],
    ['me\u0301téo', 'Météo'],
    ['ｍｅｔｅｏ', 'Météo'],
    ['you  tube', 'YouTube Music'],
    ['youtubemusic', 'YouTube Music'],
    ['music you', 'YouTube Music'],
    ['lodz', 'Łódź'],
    ['strasse', 'Straße'],
    ['iscep', 'İşCep'],
    ["mcdonald's", 'McDonald’s'],
    ['mcdonalds', 'McDonald’s'],
    ['++ (', 'C++ (beta)'],
    ['图', '地图'],
])('"%s" finds %s alone', (query, label) => {
    const catalog = buildCatalog(
        LABELS.map((name) => app(name)),
        [],
    );
    expect(labelsOf(searchCatalog(catalog, query))).toEqual([label]);
});

test('ruled apps come first, then the rest by name whatever its case or accent', () => {
    const apps = [app('Zoo'), app('eBay'), app('Write'), app('Échecs'), app('Maps')];
    const catalog = buildCatalog(apps, [app('Zoo'), app('Radio')]);
    expect(labelsOf(searchCatalog(catalog, ' '))).toEqual([
        'Radio',
        'Zoo',
        'eBay',
        'Échecs',
        'Maps',
        'Write',
    ]);
    expect(labelsOf(catalog.filter(({ uninstalled }) => uninstalled))).toEqual(['Radio']);
});

test('apps with the same name, or none, can be told apart', () => {
    const apps = [app('Mail', 'org.a'), app('Mail', 'org.b'), app(' ', 'org.c')];
    expect(buildCatalog(apps, [])).toMatchObject([
        { label: 'Mail', namesake: true },
        { label: 'Mail', namesake: true },
        { label: 'org.c', namesake: false },
    ]);
});
