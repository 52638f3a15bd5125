import { Card, Divider } from '@/components/Card';
import { IconWell } from '@/components/IconWell';
import { SettingSwitch } from '@/components/settings/SettingSwitch';
import { SwitchRow } from '@/components/SwitchRow';
import { useCramped } from '@/hooks/useCramped';
import { usePreference, useRuntime, useSelect } from '@/hooks/useRuntime';

function describeService(enabled: boolean, buttonShown: boolean) {
    if (!enabled) {
        return 'Off. Turn it on to get the button.';
    }
    return buttonShown ? 'On. Tap the button in any app.' : 'On, without the button.';
}

export function MasterCard() {
    const { masterSwitch } = useRuntime();
    const cramped = useCramped();
    const enabled = usePreference('serviceEnabled');
    const buttonVisible = usePreference('buttonVisible');
    const mayDraw = useSelect('access', ({ overlay }) => overlay);
    return (
        <Card flush>
            <SwitchRow
                strong
                label="Volume service"
                description={describeService(enabled, buttonVisible && mayDraw)}
                leading={!cramped && <IconWell icon="power" inverted={enabled} />}
                value={enabled}
                onChange={masterSwitch.setEnabled}
            />
            <Divider />
            <SettingSwitch setting="startOnBoot" label="Start on boot" />
        </Card>
    );
}
