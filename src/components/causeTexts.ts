import type { Cause } from '@/types/levels';
import type { IconName } from './Icon';

export const CAUSE_ICONS: Record<Cause['kind'], IconName> = {
    rule: 'grid',
    window: 'calendar',
    bluetooth: 'bluetooth',
    limit: 'headphones',
    lock: 'lock',
    mute: 'volume-x',
};

export const describeCause = ({ kind, name }: Cause): string =>
    ({
        rule: `${name} rule`,
        window: name,
        bluetooth: name,
        limit: 'Headphone limit',
        lock: 'Volume lock',
        mute: 'Mute',
    })[kind];
