import { useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useRuntime, useSelect } from '@/hooks/useRuntime';

const IDLE = {
    icon: 'smartphone',
    title: 'Find your threshold',
    text: 'Test a shake without muting anything.',
} as const;
const WAITING = {
    icon: 'activity',
    title: 'Shake the phone now',
    text: 'If nothing happens, choose a lower threshold.',
} as const;

const felt = (shakes: number) =>
    ({
        icon: 'check-circle',
        title: shakes === 1 ? 'Felt 1 shake' : `Felt ${shakes} shakes`,
        text: 'That is strong enough to mute.',
    }) as const;

export function ShakeTrial() {
    const { shake } = useRuntime();
    const inFront = useSelect('screen', ({ appInFront }) => appInFront);
    const [trying, setTrying] = useState(false);
    const [shakes, setShakes] = useState(0);

    // A trial left running must not swallow a real shake in another app.
    useEffect(() => {
        if (trying && inFront) {
            return shake.tryOut(() => setShakes((count) => count + 1));
        }
    }, [shake, trying, inFront]);

    const handleToggle = () => {
        setShakes(0);
        setTrying(!trying);
    };
    const progress = shakes > 0 ? felt(shakes) : WAITING;
    return (
        <Card flush aria-live="polite">
            <EmptyState {...(trying ? progress : IDLE)}>
                <Button
                    variant="outlined"
                    label={trying ? 'Stop' : 'Try it'}
                    onPress={handleToggle}
                />
            </EmptyState>
        </Card>
    );
}
