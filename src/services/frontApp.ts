import { OWN_PACKAGE } from '@/config/identity';
import { APP_DEBOUNCE_MS } from '@/config/timings';
import { setIfChanged, watch } from '@/store/changes';
import type { ServiceContext } from './ServiceContext';
import { createTimer } from './timer';
import type { VolumeService } from './VolumeService';

/** Turns the stream of windows coming forward into the app that the user is in. */
export function followFrontApp(context: ServiceContext, volume: VolumeService) {
    const { device, stores, guarded } = context;
    let candidate = appAtStart();
    const debounce = createTimer(context, 'app change', () => enter(candidate));

    const canFollow = () =>
        stores.settings.getState().serviceEnabled && stores.access.getState().accessibility;

    function enter(packageName: string | null, atStart = false) {
        setIfChanged(stores.frontApp, { packageName });
        volume.dispatch({ type: 'app', packageName, atStart });
    }

    function isApp(packageName: string | null) {
        if (packageName === null) {
            return false;
        }
        // Our overlays report our package too.
        if (packageName === OWN_PACKAGE) {
            return stores.screen.getState().appInFront;
        }
        const { launchable, home, keyboard } = device.apps.roles(packageName);
        return (launchable || home) && !keyboard;
    }

    function appAtStart() {
        const { nextApp, visit } = stores.ledger.getState();
        const inFront = [OWN_PACKAGE, device.foregroundApp.latest()].find(isApp);
        return inFront ?? nextApp ?? visit?.packageName ?? null;
    }

    function consider(packageName: string) {
        if (packageName !== candidate && isApp(packageName)) {
            candidate = packageName;
            if (canFollow()) {
                // A heavy app's launch is when Android kills others, and it is not reported twice.
                stores.ledger.setState({ nextApp: packageName });
                debounce.set(APP_DEBOUNCE_MS);
            }
        }
    }

    function resume(atStart = false) {
        if (!stores.access.getState().accessibility) {
            candidate = null;
        }
        debounce.set(null);
        enter(canFollow() ? candidate : null, atStart);
    }

    resume(true);
    device.foregroundApp.onChange(
        guarded('app change', ({ packageName }) => consider(packageName)),
    );
    watch(stores.screen, ['appInFront'], () => consider(OWN_PACKAGE));
    watch(stores.access, ['accessibility'], () => resume());
    watch(stores.settings, ['serviceEnabled'], () => resume());
}
