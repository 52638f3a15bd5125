import { useEffect, useReducer } from 'react';
import { useNeededAccess } from './useNeededAccess';
import { usePreference, useRuntime, useSelect } from './useRuntime';

/** What the check-up goes by. Android tells of most changes; `recheck` asks about the rest. */
export function useCheckupFacts() {
    const { device, rereadAccess } = useRuntime();
    const [round, recheck] = useReducer((count: number) => count + 1, 0);
    const { batteryRestricted, ...grants } = useSelect('access', (access) => access);

    useEffect(() => {
        rereadAccess();
    }, [rereadAccess, round]);

    const facts = {
        grants,
        needed: useNeededAccess(),
        batteryRestricted,
        serviceEnabled: usePreference('serviceEnabled'),
        // A battery saver can stop the service without a word.
        serviceRunning: useSelect(
            'service',
            ({ running }) => running && device.service.isRunning(),
        ),
        lastWriteIgnored: useSelect('levels', (levels) => levels.lastWriteIgnored),
        fixedVolume: useSelect('levels', (levels) => levels.fixedVolume),
        lowRam: device.info.lowRam,
        apiLevel: device.info.apiLevel,
    };
    return { facts, recheck };
}
