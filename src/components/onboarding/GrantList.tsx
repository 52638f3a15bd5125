import { Fragment } from 'react';
import { View } from 'react-native';
import { ACCESS_TEXTS } from '@/components/accessTexts';
import { Card, Divider } from '@/components/Card';
import { GrantButton } from '@/components/GrantButton';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { BASIC_ACCESS } from '@/hooks/useNeededAccess';
import { useSelect } from '@/hooks/useRuntime';
import { ICON } from '@/theme';
import type { Access } from '@/types/access';

function GrantRow({ access }: { access: Access }) {
    const granted = useSelect('access', (grants) => grants[access]);
    const { icon, name, purpose } = ACCESS_TEXTS[access];
    const tick = (
        <View accessible role="img" aria-label={`${name} granted`}>
            <Icon name="check-circle" size={ICON.action} tone="granted" />
        </View>
    );
    return (
        <ListRow
            title={name}
            description={purpose}
            leading={<Icon name={icon} />}
            trailing={granted ? tick : <GrantButton access={access} />}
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
