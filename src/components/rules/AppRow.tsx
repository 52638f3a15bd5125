import { useNavigation } from '@react-navigation/native';
import { memo, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { listRowSpacing } from '@/components/CardList';
import { ListRow } from '@/components/ListRow';
import { formatPct } from '@/components/Slider';
import { STREAM_NAMES } from '@/config/messages';
import { useCramped } from '@/hooks/useCramped';
import { useSelect } from '@/hooks/useRuntime';
import type { CatalogEntry } from '@/services/appCatalog';
import { SPACE } from '@/theme';
import { RULE_STREAMS } from '@/types/records';
import { AppIcon } from './AppIcon';

function useBadges({ packageName, rule, uninstalled }: CatalogEntry) {
    const paused = useSelect('access', ({ accessibility }) => !accessibility);
    const hidden = useSelect('settings', ({ hiddenInApps }) => hiddenInApps.includes(packageName));
    const badges: ComponentProps<typeof Badge>[] = [];
    if (rule && paused) {
        badges.push({ label: 'paused', icon: 'pause', tone: 'caution' });
    }
    if (uninstalled) {
        badges.push({ label: 'not installed', icon: 'slash', tone: 'caution' });
    }
    for (const stream of RULE_STREAMS) {
        const level = rule?.[stream];
        if (level != null) {
            badges.push({ label: `${STREAM_NAMES[stream]} ${formatPct(level)}` });
        }
    }
    if (hidden) {
        badges.push({ label: 'Button hidden' });
    }
    return badges;
}

export const AppRow = memo(({ entry }: { entry: CatalogEntry }) => {
    const navigation = useNavigation();
    const badges = useBadges(entry);
    const cramped = useCramped();
    const { packageName, label, namesake } = entry;
    return (
        <Card flush style={listRowSpacing}>
            <ListRow
                title={label}
                description={namesake ? packageName : undefined}
                leading={<AppIcon app={entry} />}
                trailing={cramped ? null : undefined}
                onPress={() => navigation.navigate('RuleEditor', { packageName, label })}
            >
                {badges.length > 0 && (
                    <View style={styles.badges}>
                        {badges.map((badge) => (
                            <Badge key={badge.label} {...badge} />
                        ))}
                    </View>
                )}
            </ListRow>
        </Card>
    );
});
AppRow.displayName = 'AppRow';

const styles = StyleSheet.create({
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: 2 },
});
