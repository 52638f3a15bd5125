import { usePreference, useRuntime } from '@/hooks/useRuntime';
import { Banner } from './Banner';
import { Button } from './Button';

/** For a screen whose feature needs the service. Shows only while that is off. */
export function ServiceBanner({ text = 'This works only while it is on.' }: { text?: string }) {
    const { masterSwitch } = useRuntime();
    if (usePreference('serviceEnabled')) {
        return null;
    }
    return (
        <Banner icon="power" title="The service is off" text={text}>
            <Button compact label="Turn on" onPress={() => masterSwitch.setEnabled(true)} />
        </Banner>
    );
}
