import { Card } from '@/components/Card';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { ServiceBanner } from '@/components/ServiceBanner';
import { SettingChoices } from '@/components/settings/SettingChoices';
import { SettingSwitch } from '@/components/settings/SettingSwitch';
import { ShakeTrial } from '@/components/settings/ShakeTrial';

export default function ShakeScreen() {
    return (
        <Screen title="Shake">
            <ServiceBanner />
            <Card flush>
                <SettingSwitch
                    setting="shakeEnabled"
                    label="Shake to mute"
                    description="A second shake brings media back."
                />
            </Card>
            <SettingChoices
                setting="shakeThreshold"
                label="Threshold"
                description="Choose a higher one if it mutes by accident."
            />
            <ShakeTrial />
            <Note text="Shakes count while the screen is on, and at most once a second." />
        </Screen>
    );
}
