import { ListRow, type ListRowProps } from './ListRow';
import { Toggle } from './Toggle';

interface SwitchRowProps extends Omit<ListRowProps, 'title' | 'trailing' | 'onPress'> {
    label: string;
    value: boolean;
    onChange: (value: boolean) => void;
}

export function SwitchRow({ label, value, onChange, ...row }: SwitchRowProps) {
    return (
        <ListRow
            role="switch"
            aria-label={label}
            aria-checked={value}
            accessibilityHint={row.description}
            {...row}
            title={label}
            trailing={<Toggle on={value} />}
            onPress={() => onChange(!value)}
        />
    );
}
