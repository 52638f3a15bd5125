import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AccessBanner } from '@/components/AccessBanner';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ServiceBanner } from '@/components/ServiceBanner';
import { EdgePreview } from '@/components/settings/EdgePreview';
import { SettingChoices } from '@/components/settings/SettingChoices';
import { SettingSlider, type Draft } from '@/components/settings/SettingSlider';
import { SettingSwitch } from '@/components/settings/SettingSwitch';
import { formatCount, formatDp } from '@/components/settings/settingTexts';
import { Toggle } from '@/components/Toggle';
import { Touchable } from '@/components/Touchable';
import { usePreference, useRuntime } from '@/hooks/useRuntime';

export default function EdgeSwipeScreen() {
    const [draft, setDraft] = useState<Draft>({});
    const { changeSettings } = useRuntime();
    const enabled = usePreference('edgeEnabled');

    // As the first row, it would lie under the floating button's default place.
    const headerSwitch = (
        <Touchable
            role="switch"
            aria-label="Edge swipe"
            aria-checked={enabled}
            onPress={() => changeSettings({ edgeEnabled: !enabled })}
            style={styles.switch}
        >
            <Toggle on={enabled} />
        </Touchable>
    );

    return (
        <Screen
            title="Edge swipe"
            subtitle={enabled ? 'On' : 'Off'}
            action={headerSwitch}
            preview={<EdgePreview draft={draft} />}
        >
            <ServiceBanner />
            <AccessBanner access="overlay" />
            <SettingChoices
                setting="edgeSide"
                label="Edge"
                description="Swipe along it to change media volume."
            />
            <SettingSlider
                setting="edgeWidthDp"
                label="Strip width"
                description="Taps on a strip do not reach the app below."
                keyStep={2}
                format={formatDp}
                onDraft={setDraft}
            />
            <SettingSlider
                setting="edgeHeightPct"
                label="Strip height"
                keyStep={5}
                onDraft={setDraft}
            />
            <SettingSlider
                setting="edgeSensitivity"
                label="Sensitivity"
                description="Volume steps per 100 dp of swipe."
                format={(steps) => formatCount(steps, 'step')}
                onDraft={setDraft}
            />
            <Card flush>
                <SettingSwitch
                    setting="haptics"
                    label="Haptic feedback"
                    description="A tick for each step."
                />
            </Card>
        </Screen>
    );
}

const styles = StyleSheet.create({
    switch: { justifyContent: 'center' },
});
