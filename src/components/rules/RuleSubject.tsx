import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { Note } from '@/components/Note';
import { useRuntime } from '@/hooks/useRuntime';
import type { InstalledApp } from '@/native/InstalledApps';
import { SPACE } from '@/theme';
import { AppIcon } from './AppIcon';

/** The app that a rule is for, with a caution where the rule could never apply. */
export function RuleSubject({ app }: { app: InstalledApp }) {
    const { apps } = useRuntime().device;
    const { launchable, keyboard } = useMemo(() => apps.roles(app.packageName), [apps, app]);
    return (
        <>
            <ListRow
                strong
                title={app.label}
                description="These levels apply while it is open. Yours come back when you leave."
                leading={<AppIcon app={app} />}
                style={styles.row}
            />
            {!launchable && (
                <Note
                    tone="caution"
                    text="This app is not installed. Its rule is kept until you delete it."
                />
            )}
            {keyboard && (
                <Note
                    tone="caution"
                    text="A keyboard does not count as an open app, so this rule will not apply."
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: { paddingHorizontal: 2, paddingVertical: SPACE.xs },
});
