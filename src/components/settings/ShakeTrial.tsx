import { useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { usePreference, useRuntime, useSelect } from '@/hooks/useRuntime';
import type { ShakeThreshold } from '@/types/settings';
import { formatCount } from './settingTexts';

const IDLE = {
    icon: 'smartphone',
    title: 'Find your threshold',
    text: 'Test a shake without muting anything.',
} as const;

const waiting = (threshold: ShakeThreshold) =>
    ({
        icon: 'activity',
        title: 'Shake the phone now',
        text: `If nothing happens, ${threshold === 'low' ? 'shake harder' : 'choose a lower threshold'}.`,
    }) as const;

const felt = (shakes: number) =>
    ({
        icon: 'check-circle',
        title: `Felt ${formatCount(shakes, 'shake')}`,
        text: 'That is strong enough to mute.',
    }) as const;

export function ShakeTrial() {
    const { shake } = useRuntime();
    const inFront = useSelect('screen', ({ appInFront }) => appInFront);
    const threshold = usePreference('shakeThreshold');
    const [trying, setTrying] = useState(false);
    const [shakes, setShakes] = useState(0);

    // A trial left running must not swallow a real shake in another app.
    useEffect(() => {
        if (trying && inFront) {
            return shake.tryOut(() => setShakes((count) => count + 1));
        }
    }, [shake, trying, inFront]);

    // A shake that was strong enough for one threshold says nothing about the next.
    useEffect(() => setShakes(0), [trying, threshold]);

    const progress = shakes > 0 ? felt(shakes) : waiting(threshold);
    return (
        <Card flush aria-live="polite">
            <EmptyState {...(trying ? progress : IDLE)}>
                <Button
                    variant="outlined"
                    label={trying ? 'Stop' : 'Try it'}
                    onPress={() => setTrying(!trying)}
                />
            </EmptyState>
        </Card>
    );
}
