import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { useRuntime } from '@/hooks/useRuntime';

const OFFERS = [
    {
        shortcut: 'tile',
        icon: 'toggle-right',
        title: 'Add the quick settings tile',
        description: 'Shows or hides the button',
    },
    {
        shortcut: 'widget',
        icon: 'layout',
        title: 'Add the widget',
        description: 'Volume on your home screen',
    },
] as const;

export function ShortcutOffers() {
    const { service } = useRuntime().device;
    const offers = OFFERS.filter(({ shortcut }) => service.canOffer(shortcut));
    return (
        <>
            {offers.length > 0 && <SectionHeading title="Shortcuts" />}
            {offers.map(({ shortcut, ...row }) => (
                <Card flush key={shortcut}>
                    <ListRow
                        {...row}
                        trailing={<Icon name="plus" tone="muted" />}
                        onPress={() => service.offer(shortcut)}
                    />
                </Card>
            ))}
        </>
    );
}
