import { useNavigation } from '@react-navigation/native';
import { memo, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withSpring,
} from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconWell } from '@/components/IconWell';
import { Touchable } from '@/components/Touchable';
import { useCramped } from '@/hooks/useCramped';
import { RADIUS, SIZE, SPACE, SPRING } from '@/theme';
import type { Feature, FeatureState } from './features';

const ENTRY_SCALE = 0.85;

interface FeatureCardProps {
    feature: Feature;
    status: string;
    state: FeatureState;
}

/** Four columns, two or one, so that the eight cards always fill their rows. */
function useCardBasis() {
    const { width, fontScale } = useWindowDimensions();
    if (useCramped()) {
        return '100%';
    }
    return Math.min(width, SIZE.page) / fontScale >= SIZE.page ? '21%' : '40%';
}

/** For the card's face alone, so that its target is in place from the first frame. */
function useZoomIn() {
    const scale = useSharedValue(useReducedMotion() ? 1 : ENTRY_SCALE);
    useEffect(() => scale.set(withSpring(1, SPRING.entry)), [scale]);
    return useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
}

export const FeatureCard = memo(({ feature, status, state }: FeatureCardProps) => {
    const navigation = useNavigation();
    const flexBasis = useCardBasis();
    const zoom = useZoomIn();
    const paused = state === 'paused';
    return (
        <Touchable
            aria-label={`${feature.name}, ${status}${paused ? ', paused' : ''}`}
            onPress={() => navigation.navigate(feature.route)}
            style={[styles.target, { flexBasis }]}
        >
            <Animated.View style={[styles.face, zoom]}>
                <Card flush style={styles.card}>
                    <View style={styles.top}>
                        <IconWell icon={feature.icon} inverted={state === 'working'} />
                        {paused && <Badge label="paused" tone="caution" />}
                    </View>
                    <View>
                        <AppText variant="label">{feature.name}</AppText>
                        <AppText variant="detail" tone="muted" numberOfLines={2}>
                            {status}
                        </AppText>
                    </View>
                </Card>
            </Animated.View>
        </Touchable>
    );
});
FeatureCard.displayName = 'FeatureCard';

const styles = StyleSheet.create({
    target: { flexGrow: 1, borderRadius: RADIUS.card },
    face: { flexGrow: 1 },
    card: { flexGrow: 1, gap: SPACE.md, padding: SPACE.md },
    top: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-start',
        justifyContent: 'space-between',
    },
});
