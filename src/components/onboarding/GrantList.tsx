import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCESS_TEXTS } from '@/components/accessTexts';
import { Card, Divider } from '@/components/Card';
import { GrantButton } from '@/components/GrantButton';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { useCramped } from '@/hooks/useCramped';
import { BASIC_ACCESS } from '@/hooks/useNeededAccess';
import { useSelect } from '@/hooks/useRuntime';
import { ICON, SIZE, SPACE } from '@/theme';
import type { Access } from '@/types/access';

function GrantRow({ access }: { access: Access }) {
    const cramped = useCramped();
    const granted = useSelect('access', (grants) => grants[access]);
    const { icon, name, purpose } = ACCESS_TEXTS[access];
    const tick = (
        <View accessible role="img" aria-label={`${name} granted`}>
            <Icon name="check-circle" size={ICON.action} tone="granted" />
        </View>
    );
    const status = granted ? tick : <GrantButton access={access} />;
    return cramped ? (
        <ListRow title={name} description={purpose}>
            <View style={styles.below}>{status}</View>
        </ListRow>
    ) : (
        <ListRow
            title={name}
            description={purpose}
            leading={<Icon name={icon} />}
            trailing={status}
            style={styles.row}
        />
    );
}

export function GrantList() {
    return (
        <Card flush>
            {BASIC_ACCESS.map((access, index) => (
                <Fragment key={access}>
                    {index > 0 && <Divider />}
                    <GrantRow access={access} />
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    // As tall with a tick as with a button, so that nothing moves on return.
    row: { minHeight: SIZE.target + 2 * SPACE.sm, paddingVertical: SPACE.sm },
    below: { alignItems: 'flex-start', marginTop: SPACE.xs },
});
