import { useState } from 'react';
import type { Access } from '@/types/access';
import { useRuntime, useSelect } from './useRuntime';

export interface Disclosure {
    visible: boolean;
    onAgree: () => void;
    onDecline: () => void;
}

/**
 * Asks for one access. The accessibility setting opens only after consent, so a caller that may
 * ask for it also renders `<AccessDisclosure {...disclosure} />`.
 */
export function useAccessRequest(access: Access) {
    const { device, rereadAccess, reportCrash } = useRuntime();
    const granted = useSelect('access', (grants) => grants[access]);
    const [disclosing, setDisclosing] = useState(false);

    const ask = () => {
        setDisclosing(false);
        device.permissions
            .request(access)
            .then(rereadAccess, (error) => reportCrash(error, 'access'));
    };
    const disclosure: Disclosure = {
        visible: disclosing,
        onAgree: ask,
        onDecline: () => setDisclosing(false),
    };
    const request = access === 'accessibility' ? () => setDisclosing(true) : ask;
    return { granted, request, disclosure };
}
