import { PixelRatio } from 'react-native';
import type { InstalledApps } from '@/native/InstalledApps';
import type { Spec as Apps } from '@/native/specs/NativeApps';

const ICON_DP = 48;

export function createApps(native: Apps): InstalledApps {
    return {
        async list() {
            const seen = new Set<string>();
            const entries = await native.launcherEntries();
            return entries.filter(
                ({ packageName }) => !seen.has(packageName) && seen.add(packageName),
            );
        },
        async icon(packageName) {
            const size = PixelRatio.getPixelSizeForLayoutSize(ICON_DP);
            const png = await native.icon(packageName, size);
            return png ? `data:image/png;base64,${png}` : null;
        },
        roles: (packageName) => native.roles(packageName),
    };
}
