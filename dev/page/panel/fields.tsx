import type { ReactNode } from 'react';
import type { PhoneState } from '../../phone/state';
import { Glyph, type GlyphName } from '../Glyph';
import { usePhoneValue } from '../usePhone';

export const Group = ({ title, children }: { title: string; children: ReactNode }) => (
    <div className="sheet group">
        <h3 className="overline">{title}</h3>
        {children}
    </div>
);

interface ActionProps {
    glyph: GlyphName;
    label: string;
    onPress: () => void;
}

export const Action = ({ glyph, label, onPress }: ActionProps) => (
    <button className="key action" onClick={() => onPress()}>
        <Glyph name={glyph} />
        {label}
    </button>
);

interface FieldProps<Value> {
    label: string;
    read: (state: PhoneState) => Value;
    onChange: (value: Value) => void;
}

export function Check({ label, read, onChange }: FieldProps<boolean>) {
    const checked = usePhoneValue(({ state }) => read(state));
    return (
        <button
            className="key field"
            role="checkbox"
            aria-checked={checked}
            onClick={() => onChange(!checked)}
        >
            {label}
            <span className="tick">{checked && <Glyph name="check" />}</span>
        </button>
    );
}

interface ChoiceProps<Value extends string> extends FieldProps<Value> {
    options: Record<Value, string>;
}

export function Choice<Value extends string>({
    label,
    options,
    read,
    onChange,
}: ChoiceProps<Value>) {
    const chosen = usePhoneValue(({ state }) => read(state));
    const all = chosen in options ? options : { ...options, [chosen]: chosen };
    return (
        <label className="field">
            {label}
            <select value={chosen} onChange={({ target }) => onChange(target.value as Value)}>
                {Object.entries<string>(all).map(([value, name]) => (
                    <option key={value} value={value} label={name} />
                ))}
            </select>
        </label>
    );
}
