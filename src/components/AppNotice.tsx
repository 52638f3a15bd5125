import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelect } from '@/hooks/useRuntime';
import { SPACE } from '@/theme';
import { pageColumn } from './Page';
import { Toast } from './Toast';

/**
 * The current notice, unless the panel or a window of its own is showing it. It takes room below
 * a screen's content, so that it covers no control.
 */
export function AppNotice() {
    const focused = useIsFocused();
    const notice = useSelect('notice', ({ current }) => current);
    const inFront = useSelect('screen', ({ appInFront }) => appInFront);
    const panelOpen = useSelect('panel', ({ open }) => open);
    if (!notice || !focused || !inFront || panelOpen) {
        return null;
    }
    return (
        <View style={[pageColumn, styles.place]}>
            <Toast notice={notice} />
        </View>
    );
}

const styles = StyleSheet.create({
    place: { flexDirection: 'row', justifyContent: 'center', paddingVertical: SPACE.sm },
});
