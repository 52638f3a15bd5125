import { useRef } from 'react';
import { FlatList, StyleSheet, type View } from 'react-native';
import { Chip } from '@/components/Chip';
import { keyProps } from '@/components/keyProps';
import { usePanelUse } from '@/hooks/overlay/usePanelUse';
import { useRuntime, useSelect } from '@/hooks/useRuntime';
import type { Profile } from '@/types/records';

// A screenful and one more, so that the Tab key always has a next chip to reach.
const CHIPS_AT_ONCE = 5;

export interface TimedRequest {
    profile: Profile;
    /** Where the focus goes back to. */
    chip: View | null;
}

interface ProfileChipsProps {
    /** Null once a plain pick has made the question pointless. */
    onAskDuration: (request: TimedRequest | null) => void;
}

function ProfileChip({ profile, onAskDuration }: ProfileChipsProps & { profile: Profile }) {
    const { profiles } = useRuntime();
    const chip = useRef<View>(null);
    const active = useSelect('settings', ({ activeProfileId }) => activeProfileId === profile.id);
    const asUse = usePanelUse();
    const askDuration = asUse(() => onAskDuration({ profile, chip: chip.current }));
    return (
        <Chip
            ref={chip}
            label={profile.name}
            selected={active}
            onPress={asUse(() => {
                onAskDuration(null);
                profiles.pick(profile.id);
            })}
            onLongPress={askDuration}
            longPressLabel="Use for a while"
            aria-keyshortcuts="ArrowUp"
            {...keyProps({ ArrowUp: askDuration, ContextMenu: askDuration })}
            style={styles.chip}
        />
    );
}

export function ProfileChips({ onAskDuration }: ProfileChipsProps) {
    return (
        <FlatList
            horizontal
            data={useSelect('profiles', ({ items }) => items)}
            renderItem={({ item }) => <ProfileChip profile={item} onAskDuration={onAskDuration} />}
            initialNumToRender={CHIPS_AT_ONCE}
            maxToRenderPerBatch={CHIPS_AT_ONCE}
            windowSize={3}
            showsHorizontalScrollIndicator={false}
            style={styles.list}
        />
    );
}

const styles = StyleSheet.create({
    list: { flexGrow: 0 },
    chip: { maxWidth: 220, marginHorizontal: 3 },
});
