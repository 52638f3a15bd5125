import { useEffect, useState } from 'react';
import type { InstalledApp } from '@/native/InstalledApps';
import { useRuntime } from './useRuntime';

// Keyed by a list's own entries, so the pictures are freed with the list.
const loaded = new WeakMap<InstalledApp, string | null>();

/** An image URI. It is undefined while it loads, and null for an app that has none. */
export function useAppIcon(app: InstalledApp) {
    const { apps } = useRuntime().device;
    const [latest, setLatest] = useState<{ packageName: string; uri: string | null }>();

    useEffect(() => {
        const { packageName } = app;
        let wanted = true;
        const keep = (uri: string | null) => {
            loaded.set(app, uri);
            if (wanted) {
                setLatest({ packageName, uri });
            }
        };
        if (!loaded.has(app)) {
            apps.icon(packageName).then(keep, () => keep(null));
        }
        return () => {
            wanted = false;
        };
    }, [apps, app]);

    // A recycled row must never show the icon of the app that it held before.
    return latest?.packageName === app.packageName ? latest.uri : loaded.get(app);
}
