import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card, Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { formatPct } from '@/components/Slider';
import { SwitchRow } from '@/components/SwitchRow';
import { usePalette } from '@/hooks/usePalette';
import { useRuntime, useSelect } from '@/hooks/useRuntime';
import { RADIUS, SPACE } from '@/theme';
import type { BtDevice } from '@/types/records';

const DELETE_SWIPE_DP = 110;

function DeleteBacking() {
    return (
        <View aria-hidden style={[styles.backing, { backgroundColor: usePalette().danger }]}>
            <Icon name="trash-2" tone="onAccent" />
            <AppText variant="button" tone="onAccent">
                Delete
            </AppText>
        </View>
    );
}

const renderBacking = () => <DeleteBacking />;

export function DeviceCard({ device }: { device: BtDevice }) {
    const { address, name, media, call, autoApply } = device;
    const { bluetooth } = useRuntime();
    const connected = useSelect('links', ({ names }) => names.has(address));
    const callLevel = call === null ? '' : ` · Call\u00A0${formatPct(call)}`;
    const handleDelete = () => bluetooth.forget(address);

    // A control travels with the finger that swipes it, so letting go would count as a press.
    const swiped = useRef(false);
    const forgetSwipe = () => (swiped.current = false);
    const unlessSwiped = (run: () => void) => () => swiped.current || run();

    return (
        <Swipeable
            overshootRight={false}
            rightThreshold={DELETE_SWIPE_DP}
            renderRightActions={renderBacking}
            onSwipeableOpenStartDrag={() => (swiped.current = true)}
            onSwipeableClose={forgetSwipe}
            onSwipeableOpen={handleDelete}
            containerStyle={styles.frame}
        >
            <Card
                flush
                role="group"
                aria-label={name}
                onStartShouldSetResponderCapture={forgetSwipe}
            >
                <ListRow
                    strong
                    title={name}
                    description={`Media\u00A0${formatPct(media)}${callLevel}`}
                    icon="bluetooth"
                    inverted={connected}
                    trailing={
                        <IconButton
                            icon="trash-2"
                            tone="muted"
                            label={`Delete ${name}`}
                            onPress={unlessSwiped(handleDelete)}
                        />
                    }
                >
                    {connected && (
                        <View style={styles.mark}>
                            <Badge icon="check" label="Connected" tone="granted" />
                        </View>
                    )}
                </ListRow>
                <Divider />
                <SwitchRow
                    label="Auto-apply"
                    aria-label={`Auto-apply for ${name}`}
                    value={autoApply}
                    onChange={unlessSwiped(() => bluetooth.setAutoApply(address, !autoApply))}
                />
            </Card>
        </Swipeable>
    );
}

const styles = StyleSheet.create({
    frame: { borderRadius: RADIUS.card },
    mark: { flexDirection: 'row', marginTop: 2 },
    backing: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: SPACE.sm,
        // Inset, so that no red shows around the card's corners at rest.
        margin: 1,
        paddingHorizontal: SPACE.xl,
        borderRadius: RADIUS.card,
    },
});
