import { useEffect, useState } from 'react';
import type { InstalledApp } from '@/native/InstalledApps';
import { useRuntime, useSelect } from './useRuntime';

/** The launchable apps, null until they are known. They are listed again on each return to the app. */
export function useInstalledApps() {
    const { apps } = useRuntime().device;
    const inFront = useSelect('screen', ({ appInFront }) => appInFront);
    const [installed, setInstalled] = useState<InstalledApp[] | null>(null);
    const [failed, setFailed] = useState(false);

    useEffect(() => {
        if (inFront && !failed) {
            apps.list().then(setInstalled, () => setFailed(true));
        }
    }, [apps, inFront, failed]);

    return { installed, failed, retry: () => setFailed(false) };
}
