import { useMemo, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View, type TextInput } from 'react-native';
import { AccessBanner } from '@/components/AccessBanner';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Note } from '@/components/Note';
import { AppList } from '@/components/rules/AppList';
import { Screen } from '@/components/Screen';
import { ServiceBanner } from '@/components/ServiceBanner';
import { TextField } from '@/components/TextField';
import { useCramped } from '@/hooks/useCramped';
import { useInstalledApps } from '@/hooks/useInstalledApps';
import { usePalette } from '@/hooks/usePalette';
import { useSelect } from '@/hooks/useRuntime';
import { buildCatalog, searchCatalog } from '@/services/appCatalog';
import { SPACE } from '@/theme';

function NoApps({ loading, query }: { loading: boolean; query: string }) {
    const { muted } = usePalette();
    if (loading) {
        return (
            <ActivityIndicator
                aria-label="Loading apps"
                size="large"
                color={muted}
                style={styles.loading}
            />
        );
    }
    return query ? (
        <EmptyState icon="search" title="No match" text={`No app has “${query}” in its name.`} />
    ) : (
        <EmptyState icon="grid" title="No apps yet" text="Apps that you install will show here." />
    );
}

export default function AppRulesScreen() {
    const { installed, failed, retry } = useInstalledApps();
    const rules = useSelect('appRules', ({ items }) => items);
    const [query, setQuery] = useState('');
    const field = useRef<TextInput>(null);
    const cramped = useCramped();
    const loading = installed === null && !failed;
    const catalog = useMemo(
        () => (loading ? [] : buildCatalog(installed, rules)),
        [loading, installed, rules],
    );
    const found = useMemo(() => searchCatalog(catalog, query), [catalog, query]);

    const handleClear = () => {
        setQuery('');
        field.current?.focus();
    };

    const count = installed && !cramped && (
        <View aria-live="polite" collapsable={false}>
            <AppText variant="value" tone="muted">
                {found.length === 1 ? '1 app' : `${found.length} apps`}
            </AppText>
        </View>
    );
    const header = (
        <View style={styles.header}>
            <ServiceBanner text="Rules apply only while it is on." />
            <AccessBanner access="accessibility" />
            {failed && (
                <Banner
                    icon="alert-circle"
                    tone="danger"
                    title="Your apps could not be listed"
                    text="Your rules are kept."
                >
                    <Button compact label="Try again" onPress={retry} />
                </Banner>
            )}
            {rules.length === 0 && found.length > 0 && (
                <Note text="Tap an app to give it levels of its own." />
            )}
        </View>
    );

    return (
        <Screen title="Per-app" scroll={false} action={count}>
            <TextField
                ref={field}
                hideLabel
                label="Search apps"
                placeholder="Search apps"
                icon="search"
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                disableFullscreenUI
                returnKeyType="search"
                value={query}
                onChangeText={setQuery}
                trailing={
                    !!query && <IconButton icon="x" label="Clear search" onPress={handleClear} />
                }
            />
            <AppList
                entries={found}
                query={query}
                header={header}
                empty={failed ? null : <NoApps loading={loading} query={query.trim()} />}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { gap: SPACE.md, paddingBottom: SPACE.sm },
    loading: { padding: SPACE.xxl },
});
