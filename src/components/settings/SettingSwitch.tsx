import { SwitchRow } from '@/components/SwitchRow';
import { usePreference, useRuntime } from '@/hooks/useRuntime';

interface SettingSwitchProps {
    setting: 'startOnBoot' | 'buttonVisible' | 'easyTouch' | 'haptics' | 'shakeEnabled';
    label: string;
    description?: string;
}

export function SettingSwitch({ setting, ...row }: SettingSwitchProps) {
    const { changeSettings } = useRuntime();
    const value = usePreference(setting);
    return (
        <SwitchRow {...row} value={value} onChange={(on) => changeSettings({ [setting]: on })} />
    );
}
