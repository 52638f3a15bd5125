import { StyleSheet, View } from 'react-native';
import { Toast } from '@/components/Toast';
import { useRuntime, useSelect } from '@/hooks/useRuntime';

/** Its window takes every touch inside it, so it is cut to the toast's height. */
export function NoticeWindow() {
    const { overlays } = useRuntime();
    const notice = useSelect('notice', ({ current }) => current);
    const overOtherApps = useSelect('screen', ({ appInFront }) => !appInFront);
    const panelOpen = useSelect('panel', ({ open }) => open && notice !== null);
    return (
        notice &&
        overOtherApps &&
        !panelOpen && (
            <View
                style={styles.toast}
                onLayout={({ nativeEvent }) => overlays.fitNotice(nativeEvent.layout.height)}
            >
                <Toast notice={notice} />
            </View>
        )
    );
}

const styles = StyleSheet.create({
    toast: { position: 'absolute', top: 0, left: 0, right: 0 },
});
