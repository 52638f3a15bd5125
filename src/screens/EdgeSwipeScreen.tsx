import { useState } from 'react';
import { AccessBanner } from '@/components/AccessBanner';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ServiceBanner } from '@/components/ServiceBanner';
import { EdgePreview } from '@/components/settings/EdgePreview';
import { SettingChoices } from '@/components/settings/SettingChoices';
import { SettingSlider, type Draft } from '@/components/settings/SettingSlider';
import { SettingSwitch } from '@/components/settings/SettingSwitch';
import { formatCount, formatDp } from '@/components/settings/settingTexts';

export default function EdgeSwipeScreen() {
    const [draft, setDraft] = useState<Draft>({});
    return (
        <Screen title="Edge swipe" preview={<EdgePreview draft={draft} />}>
            <ServiceBanner />
            <AccessBanner access="overlay" />
            <Card flush>
                <SettingSwitch
                    setting="edgeEnabled"
                    label="Use edge swipe"
                    description="Slide up or down the edge of the screen to change media volume."
                />
            </Card>
            <SettingChoices
                setting="edgeSide"
                label="Edge"
                description="Taps on a strip do not reach the app below."
            />
            <SettingSlider
                setting="edgeWidthDp"
                label="Strip width"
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
                description="Volume steps per 100 px of swipe."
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
