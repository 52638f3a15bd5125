import { Image, StyleSheet, View } from 'react-native';
import { IconWell } from '@/components/IconWell';
import { useAppIcon } from '@/hooks/useAppIcon';
import { usePalette } from '@/hooks/usePalette';
import type { InstalledApp } from '@/native/InstalledApps';
import { RADIUS, SIZE } from '@/theme';

export function AppIcon({ app }: { app: InstalledApp }) {
    const uri = useAppIcon(app);
    const { well } = usePalette();
    if (uri === null) {
        return <IconWell icon="package" tone="muted" />;
    }
    return (
        <View aria-hidden style={[styles.icon, !uri && { backgroundColor: well }]}>
            {!!uri && <Image source={{ uri }} fadeDuration={0} style={styles.icon} />}
        </View>
    );
}

const styles = StyleSheet.create({
    icon: { width: SIZE.well, height: SIZE.well, borderRadius: RADIUS.well },
});
