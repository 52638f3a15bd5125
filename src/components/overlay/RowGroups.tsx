import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { OBSTACLE_TEXTS } from '@/config/messages';
import { useSteady } from '@/hooks/overlay/useSteady';
import { useSelect } from '@/hooks/useRuntime';
import { SPACE } from '@/theme';
import { STREAMS, type Stream } from '@/types/audio';
import { BoostRow } from './BoostRow';
import { BrightnessRow } from './BrightnessRow';
import { useIsMinimal } from './panelLook';
import { RowNote } from './RowNote';
import { StreamRow } from './StreamRow';

const CALL_FIRST: Stream[] = ['call', ...STREAMS.filter((stream) => stream !== 'call')];

function Group({ children }: { children: ReactNode }) {
    return useIsMinimal() ? (
        <View>{children}</View>
    ) : (
        <Card flush style={styles.group}>
            {children}
        </Card>
    );
}

export function StreamRows() {
    const inCall = useSteady(useSelect('levels', (levels) => levels.inCall));
    const fixed = useSteady(useSelect('levels', ({ fixedVolume }) => fixedVolume));
    return (
        <Group>
            {(inCall ? CALL_FIRST : STREAMS).map((stream) => (
                <StreamRow key={stream} stream={stream} />
            ))}
            {fixed && <RowNote text={OBSTACLE_TEXTS.fixed} />}
        </Group>
    );
}

export function EffectRows() {
    return (
        <Group>
            <BrightnessRow />
            <BoostRow />
        </Group>
    );
}

const styles = StyleSheet.create({
    group: { paddingHorizontal: SPACE.xs, paddingVertical: 3 },
});
