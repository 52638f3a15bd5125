import { StyleSheet, View } from 'react-native';
import { useSelect } from '@/hooks/useRuntime';
import { SPACE } from '@/theme';
import { findDevice } from '@/utils/lookup';
import { FeatureCard } from './FeatureCard';
import { FEATURES, stateOf } from './features';

export function FeatureGrid() {
    const output = useSelect('levels', (levels) => levels.output);
    const facts = {
        settings: useSelect('settings', (settings) => settings),
        access: useSelect('access', (access) => access),
        boostUnsupported: useSelect('boost', ({ unsupported }) => unsupported),
        profileCount: useSelect('profiles', ({ items }) => items.length),
        scheduleCount: useSelect(
            'schedules',
            ({ items }) => items.filter(({ enabled }) => enabled).length,
        ),
        ruleCount: useSelect('appRules', ({ items }) => items.length),
        deviceCount: useSelect('btDevices', ({ items }) => items.length),
        deviceInUse: useSelect('btDevices', ({ items }) => findDevice(items, output)?.name),
    };
    return (
        <View style={styles.grid}>
            {FEATURES.map((feature) => (
                <FeatureCard
                    key={feature.route}
                    feature={feature}
                    status={feature.describe(facts)}
                    state={stateOf(feature, facts)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
