import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelect } from '@/hooks/useRuntime';
import { SIZE, SPACE } from '@/theme';
import { Toast } from './Toast';

/** Keeps a screen's Save button, or the ad, uncovered. */
const FOOTER_CLEARANCE = SIZE.button + SPACE.xxl;

/** The current notice, unless the panel or a window of its own is showing it. */
export function AppNotice() {
    const { left, right, bottom } = useSafeAreaInsets();
    const notice = useSelect('notice', ({ current }) => current);
    const inFront = useSelect('screen', ({ appInFront }) => appInFront);
    const panelOpen = useSelect('panel', ({ open }) => open);
    if (!notice || !inFront || panelOpen) {
        return null;
    }
    return (
        <View style={[styles.place, { left, right, bottom: bottom + FOOTER_CLEARANCE }]}>
            <Toast notice={notice} />
        </View>
    );
}

const styles = StyleSheet.create({
    place: {
        position: 'absolute',
        flexDirection: 'row',
        justifyContent: 'center',
        paddingHorizontal: SPACE.gutter,
        pointerEvents: 'box-none',
    },
});
