import type { InstalledApp } from '@/native/InstalledApps';
import type { AppRule } from '@/types/records';
import { groupBy } from '@/utils/groupBy';
import { findRule } from '@/utils/lookup';
import { matcherFor, searchKey } from '@/utils/search';

export interface CatalogEntry extends InstalledApp {
    key: string;
    rule: AppRule | undefined;
    uninstalled: boolean;
    /** Another app has the same name. */
    namesake: boolean;
}

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Every app and every rule, by name, ruled apps first. `installed` is null when it is not known. */
export function buildCatalog(installed: InstalledApp[] | null, rules: AppRule[]): CatalogEntry[] {
    const packages = new Set(installed?.map(({ packageName }) => packageName));
    const apps = [...(installed ?? []), ...rules.filter((rule) => !packages.has(rule.packageName))];
    const byLabel = groupBy(apps, ({ label }) => label.trim());
    return apps
        .map(({ packageName, ...app }) => {
            const label = app.label.trim() || packageName;
            return {
                packageName,
                label,
                key: searchKey(label),
                rule: findRule(rules, packageName),
                uninstalled: installed !== null && !packages.has(packageName),
                namesake: (byLabel.get(label)?.length ?? 0) > 1,
            };
        })
        .sort(
            (a, b) =>
                Number(!a.rule) - Number(!b.rule) ||
                compare(a.key, b.key) ||
                compare(a.packageName, b.packageName),
        );
}

export function searchCatalog(catalog: CatalogEntry[], query: string): CatalogEntry[] {
    const matches = matcherFor(query);
    return catalog.filter(({ key }) => matches(key));
}
