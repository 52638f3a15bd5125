import type { Settings } from '@/types/settings';
import type { ResetOptions } from '../../../dev/phone/state';
import type { RemotePhone } from './test';

export interface Records {
    settings?: Partial<Settings>;
    [key: string]: unknown;
}

/** A new phone with these records stored. Onboarding is done unless `settings` says otherwise. */
export function startWith(phone: RemotePhone, records: Records = {}, options: ResetOptions = {}) {
    const all = { ...records, settings: { onboardingDone: true, ...records.settings } };
    const stored = Object.entries(all).map(([key, value]) => [key, JSON.stringify(value)]);
    return phone.reset({
        ...options,
        stored: { ...Object.fromEntries(stored), ...options.stored },
    });
}
