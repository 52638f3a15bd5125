import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useRuntime } from '@/hooks/useRuntime';
import { SPACE } from '@/theme';
import { InCharge } from './InCharge';

export function CloseButton() {
    return <IconButton icon="x" label="Close panel" onPress={useRuntime().overlays.closePanel} />;
}

export function PanelHeader() {
    return (
        <View style={styles.header}>
            <View style={styles.texts}>
                <AppText variant="heading">Volume</AppText>
                <InCharge />
            </View>
            <CloseButton />
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'flex-start', paddingStart: SPACE.sm },
    texts: { flex: 1, alignSelf: 'center' },
});
