import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme';

// Rows come and go by the user's own doing here, and the top of the list must stay in view.
const UNANCHORED = { disabled: true };

/** A long list for a `Screen` that does not scroll. Its rows take `listRowSpacing`. */
export function CardList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
    return (
        <FlashList
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={UNANCHORED}
            style={styles.list}
            contentContainerStyle={styles.content}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    // Out to the screen's edges, so that the scroll bar runs beside the cards and not over them.
    list: { marginHorizontal: -SPACE.gutter },
    content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.lg },
    row: { marginBottom: SPACE.sm },
});

export const listRowSpacing = styles.row;
