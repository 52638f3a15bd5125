import { useState } from 'react';
import { AccessBanner } from '@/components/AccessBanner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { ServiceBanner } from '@/components/ServiceBanner';
import { ButtonPreview } from '@/components/settings/ButtonPreview';
import { ColorCard } from '@/components/settings/ColorCard';
import { SettingChoices } from '@/components/settings/SettingChoices';
import { SettingSlider, type Draft } from '@/components/settings/SettingSlider';
import { SettingSwitch } from '@/components/settings/SettingSwitch';
import { formatDp } from '@/components/settings/settingTexts';
import { useRuntime } from '@/hooks/useRuntime';

export default function FloatingButtonScreen() {
    const { changeSettings, notices } = useRuntime();
    const [draft, setDraft] = useState<Draft>({});

    const handleReset = () => {
        changeSettings({ buttonX: null, buttonY: null, buttonDroppedOn: null });
        notices.show({ icon: 'check', text: 'The button is back on the right side' });
    };

    return (
        <Screen title="Floating button" preview={<ButtonPreview draft={draft} />}>
            <ServiceBanner />
            <AccessBanner access="overlay" />
            <SettingSlider
                setting="buttonSizeDp"
                label="Size"
                keyStep={4}
                format={formatDp}
                onDraft={setDraft}
            />
            <SettingSlider setting="buttonOpacity" label="Opacity" keyStep={5} onDraft={setDraft} />
            <ColorCard onDraft={setDraft} />
            <Card flush>
                <SettingSwitch
                    setting="buttonVisible"
                    label="Show the button"
                    description="The quick settings tile does this too."
                />
            </Card>
            <Button
                variant="outlined"
                icon="rotate-ccw"
                label="Reset position"
                onPress={handleReset}
            />
            <SectionHeading title="Ease of use" />
            <Card flush>
                <SettingSwitch
                    setting="easyTouch"
                    label="Easy touch"
                    description="Adds large minus and plus buttons to the panel, holds the button in place and forgives a shaky tap."
                />
            </Card>
            <SettingChoices
                setting="panelTimeout"
                label="Panel timeout"
                description="How long the panel stays open unused. With a screen reader on, it never closes by itself."
            />
        </Screen>
    );
}
