import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { usePanelUse } from '@/hooks/overlay/usePanelUse';
import { usePalette } from '@/hooks/usePalette';
import { ICON, RADIUS, SIZE } from '@/theme';
import { useIsMinimal } from './panelLook';

interface RowToggleProps {
    icon: IconName;
    label: string;
    on: boolean;
    /** A word under the icon makes it a switch. Without one, `label` says what a press does. */
    word?: string;
    disabled: boolean;
    onPress: () => void;
}

export function RowToggle({ icon, label, on, word, disabled, onPress }: RowToggleProps) {
    const { accent, well } = usePalette();
    const asUse = usePanelUse();
    const resting = useIsMinimal() ? undefined : well;
    const backgroundColor = on ? accent : resting;
    const tone = on ? 'onAccent' : 'text';
    return (
        <Touchable
            {...(word && { role: 'switch', 'aria-checked': on })}
            aria-label={label}
            disabled={disabled}
            onPress={asUse(onPress)}
            style={styles.centre}
        >
            <View style={[styles.centre, styles.face, { backgroundColor }]}>
                <Icon name={icon} tone={tone} size={word ? ICON.inline : ICON.regular} />
                {word && (
                    <AppText variant="badge" tone={tone} maxFontSizeMultiplier={1.3}>
                        {word}
                    </AppText>
                )}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    centre: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.well },
    face: { minWidth: SIZE.well, minHeight: SIZE.well },
});
