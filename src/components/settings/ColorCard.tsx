import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { usePreference, useRuntime } from '@/hooks/useRuntime';
import { RADIUS, SIZE, SPACE } from '@/theme';
import { HexField } from './HexField';
import type { Draft } from './SettingSlider';
import { Swatches } from './Swatches';

const THUMB_SIZE = 28;

export const ColorCard = memo(({ onDraft }: { onDraft: (draft: Draft) => void }) => {
    const { changeSettings } = useRuntime();
    const color = usePreference('buttonColor');
    // Folded away at first: it takes every touch, so scrolling past it would change the colour.
    const [picking, setPicking] = useState(false);

    const save = (hex: string) => {
        changeSettings({ buttonColor: hex.toUpperCase() });
        onDraft({});
    };

    return (
        <Card>
            <View style={styles.heading}>
                <AppText variant="row">Colour</AppText>
                <Button
                    compact
                    variant="quiet"
                    label="Picker"
                    icon={picking ? 'chevron-up' : 'chevron-down'}
                    aria-expanded={picking}
                    onPress={() => setPicking(!picking)}
                />
            </View>
            {picking && (
                <ColorPicker
                    boundedThumb
                    value={color}
                    thumbSize={THUMB_SIZE}
                    sliderThickness={SIZE.target}
                    colorAnnouncementFormat="hex"
                    onChangeJS={({ hex }) => onDraft({ buttonColor: hex })}
                    onCompleteJS={({ hex }) => save(hex)}
                    style={styles.picker}
                >
                    <Panel1 accessibilityLabel="Shade" style={styles.shades} />
                    <HueSlider accessibilityLabel="Hue" style={styles.hues} />
                </ColorPicker>
            )}
            <Swatches chosen={color} onChange={save} />
            <HexField color={color} onChange={save} />
        </Card>
    );
});
ColorCard.displayName = 'ColorCard';

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        marginTop: -SPACE.md,
        marginBottom: -SPACE.sm,
        marginEnd: -SPACE.lg,
    },
    picker: { gap: SPACE.md },
    shades: { height: 140, borderRadius: RADIUS.well },
    hues: { borderRadius: RADIUS.well },
});
