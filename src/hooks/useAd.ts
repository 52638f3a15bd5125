import { useEffect, useState, type ReactElement } from 'react';
import { isRecent } from '@/utils/isRecent';
import { useRuntime, useSelect } from './useRuntime';

/** An ad later than this would appear under a thumb that is already aiming at something else. */
const PATIENCE_MS = 5000;

/** The banner, once there is one. It loads only while the phone is online and the app in front. */
export function useAd(): ReactElement | null {
    const { adSlot, network, clock } = useRuntime().device;
    const inFront = useSelect('screen', ({ appInFront }) => appInFront);
    const [online, setOnline] = useState(false);
    const [ad, setAd] = useState<ReactElement | null>(null);

    useEffect(() => adSlot && network.onOnline(setOnline), [adSlot, network]);

    useEffect(() => {
        if (!adSlot || !online || !inFront) {
            return;
        }
        let wanted = true;
        const askedAt = clock.now();
        const load = async () => {
            await adSlot.load();
            if (wanted && isRecent(askedAt, clock.now(), PATIENCE_MS)) {
                setAd(adSlot.show());
            }
        };
        load().catch(() => {
            // Having no ad is not a fault: the area stays collapsed.
        });
        return () => {
            wanted = false;
            setAd(null);
        };
    }, [adSlot, clock, online, inFront]);

    return ad;
}
