import { AccessBanner } from '@/components/AccessBanner';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { ServiceBanner } from '@/components/ServiceBanner';
import { BoostSupport } from '@/components/settings/BoostSupport';
import { SettingSlider } from '@/components/settings/SettingSlider';
import { formatBoost, formatDim } from '@/components/settings/settingTexts';

export default function BoosterScreen() {
    return (
        <Screen title="Booster and dimmer">
            <ServiceBanner />
            <AccessBanner access="overlay" />
            <AccessBanner access="writeSettings" />
            <SettingSlider
                setting="boostPct"
                label="Default boost"
                icon="zap"
                description="Extra loudness on the speaker. Headphones always start without it, and a call turns it off."
                tone="boost"
                keyStep={5}
                format={formatBoost}
            >
                <Note
                    tone="caution"
                    text="Loud sound can damage your hearing and your speaker. Raise the boost slowly, and keep it low on headphones."
                />
            </SettingSlider>
            <BoostSupport />
            <SettingSlider
                setting="dimFloorPct"
                label="Dimmer floor"
                icon="moon"
                description="How far below 0 the panel’s brightness slider goes."
                keyStep={5}
                format={formatDim}
            >
                <Note text="Too dark to see? One tap on the dimmer’s notification clears it, and so does a restart." />
            </SettingSlider>
        </Screen>
    );
}
