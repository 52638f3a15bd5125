import { StyleSheet, View } from 'react-native';
import { LockOfferBanner } from '@/components/guard/LockOfferBanner';
import { Toast } from '@/components/Toast';
import { lockOfferText, OBSTACLE_TEXTS } from '@/config/messages';
import { useRuntime, useSelect } from '@/hooks/useRuntime';
import { SPACE } from '@/theme';

/** The stuck-key offer, and the current notice unless the offer or a row says it already. */
export function PanelNotice() {
    const { overlays } = useRuntime();
    const offered = useSelect('lockOffer', ({ stream }) => stream);
    const said = [...Object.values(OBSTACLE_TEXTS), offered && lockOfferText(offered)];
    const notice = useSelect('notice', ({ current }) =>
        current && !said.includes(current.text) ? current : null,
    );
    if (!notice && !offered) {
        return null;
    }
    // An action leads to another screen, which the panel would cover.
    const run = () => {
        overlays.closePanel();
        notice?.action?.run();
    };
    return (
        <View style={styles.messages}>
            <LockOfferBanner />
            {notice && (
                <Toast notice={{ ...notice, action: notice.action && { ...notice.action, run } }} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    messages: { gap: SPACE.sm, padding: SPACE.sm, paddingTop: 0 },
});
