import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardList } from '@/components/CardList';
import type { CatalogEntry } from '@/services/appCatalog';
import { SPACE } from '@/theme';
import { AppRow } from './AppRow';

/** A string is a heading. */
type Row = CatalogEntry | string;

interface AppListProps {
    /** Ruled apps first. */
    entries: CatalogEntry[];
    query: string;
    header: ReactElement;
    empty: ReactElement | null;
}

function withHeadings(entries: CatalogEntry[]): Row[] {
    const ruled = entries.filter(({ rule }) => rule);
    const others = entries.slice(ruled.length);
    const section = (title: string, rows: Row[]) => (rows.length > 0 ? [title, ...rows] : []);
    return ruled.length > 0
        ? [...section('With a rule', ruled), ...section('Other apps', others)]
        : entries;
}

const keyOf = (row: Row) => (typeof row === 'string' ? row : row.packageName);
const typeOf = (row: Row) => typeof row;

const renderRow = ({ item }: { item: Row }) =>
    typeof item === 'string' ? (
        <AppText
            role="heading"
            aria-level={2}
            variant="overline"
            tone="muted"
            style={styles.heading}
        >
            {item}
        </AppText>
    ) : (
        <AppRow entry={item} />
    );

export function AppList({ entries, query, header, empty }: AppListProps) {
    const list = useRef<FlashListRef<Row>>(null);
    const rows = useMemo(() => withHeadings(entries), [entries]);

    useEffect(() => {
        list.current?.scrollToTop({ animated: false });
    }, [query]);

    return (
        <CardList
            ref={list}
            data={rows}
            keyExtractor={keyOf}
            getItemType={typeOf}
            renderItem={renderRow}
            ListHeaderComponent={header}
            ListEmptyComponent={empty}
        />
    );
}

const styles = StyleSheet.create({
    heading: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.xs },
});
