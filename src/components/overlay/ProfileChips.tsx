import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { keyProps } from '@/components/keyProps';
import { BUILT_IN_PROFILES } from '@/config/defaults';
import { usePanelUse } from '@/hooks/overlay/usePanelUse';
import { useRuntime, useSelect } from '@/hooks/useRuntime';
import type { Profile } from '@/types/records';

// A screenful and one more, so that the Tab key always has a next chip to reach.
const CHIPS_AT_ONCE = 5;
const PAGE_SHARE = 0.75;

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
    const profiles = useSelect('profiles', ({ items }) => items);
    const list = useRef<FlatList<Profile>>(null);
    const scroll = useRef({ x: 0, width: 0, contentWidth: 0 }).current;

    const showMore = usePanelUse()(() => {
        const { x, width, contentWidth } = scroll;
        const atEnd = x + width >= contentWidth - 1;
        list.current?.scrollToOffset({ offset: atEnd ? 0 : x + width * PAGE_SHARE });
    });

    return (
        <View style={styles.row}>
            <FlatList
                ref={list}
                horizontal
                data={profiles}
                renderItem={({ item }) => (
                    <ProfileChip profile={item} onAskDuration={onAskDuration} />
                )}
                initialNumToRender={CHIPS_AT_ONCE}
                maxToRenderPerBatch={CHIPS_AT_ONCE}
                windowSize={3}
                showsHorizontalScrollIndicator={false}
                onLayout={({ nativeEvent }) => (scroll.width = nativeEvent.layout.width)}
                onScroll={({ nativeEvent }) => (scroll.x = nativeEvent.contentOffset.x)}
                onContentSizeChange={(width) => (scroll.contentWidth = width)}
            />
            {/* The built-in chips can fill the row exactly, leaving no hint of the rest. */}
            {profiles.length > BUILT_IN_PROFILES.length && (
                <IconButton icon="chevron-right" label="More profiles" onPress={showMore} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    chip: { maxWidth: 220, marginHorizontal: 3 },
});
