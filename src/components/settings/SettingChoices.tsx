import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Choices } from '@/components/Choices';
import { usePreference, useRuntime } from '@/hooks/useRuntime';
import { EDGE_SIDES, PANEL_TIMEOUTS, SHAKE_THRESHOLDS } from '@/types/settings';
import { EDGE_SIDE_TEXTS, SHAKE_TEXTS, TIMEOUT_TEXTS } from './settingTexts';

const OPTIONS = {
    edgeSide: EDGE_SIDES.map((value) => ({ value, ...EDGE_SIDE_TEXTS[value] })),
    shakeThreshold: SHAKE_THRESHOLDS.map((value) => ({ value, ...SHAKE_TEXTS[value] })),
    panelTimeout: PANEL_TIMEOUTS.map((value) => ({ value, ...TIMEOUT_TEXTS[value] })),
};

interface SettingChoicesProps {
    setting: keyof typeof OPTIONS;
    label: string;
    description: string;
}

export function SettingChoices({ setting, label, description }: SettingChoicesProps) {
    const { changeSettings } = useRuntime();
    const saved = usePreference(setting);
    return (
        <Card>
            <View>
                <AppText variant="row">{label}</AppText>
                <AppText variant="detail" tone="muted">
                    {description}
                </AppText>
            </View>
            <Choices
                label={label}
                options={OPTIONS[setting]}
                value={saved}
                onChange={(value) => changeSettings({ [setting]: value })}
            />
        </Card>
    );
}
