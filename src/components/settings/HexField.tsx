import { useState } from 'react';
import { TextField } from '@/components/TextField';
import { parseHexColor } from '@/utils/hexColor';

const NOT_A_COLOUR = 'Use 3 or 6 hex digits (0–9, A–F), like 2563EB.';

interface HexFieldProps {
    color: string;
    onChange: (color: string) => void;
}

/** Six digits apply as they are typed. Three wait for Done, since more may follow. */
export function HexField({ color, onChange }: HexFieldProps) {
    const [entry, setEntry] = useState({ color, text: color, refused: false });
    if (entry.color !== color) {
        const text = parseHexColor(entry.text) === color ? entry.text : color;
        setEntry({ color, text, refused: false });
    }

    const handleType = (text: string) => {
        setEntry({ color, text, refused: false });
        const parsed = parseHexColor(text);
        if (parsed && text.replace(/\s/g, '').length >= 6) {
            onChange(parsed);
        }
    };
    const handleDone = () => {
        const parsed = entry.text.trim() ? parseHexColor(entry.text) : color;
        setEntry({ color, text: parsed ?? entry.text, refused: !parsed });
        if (parsed) {
            onChange(parsed);
        }
    };

    return (
        <TextField
            label="Hex colour"
            value={entry.text}
            error={entry.refused ? NOT_A_COLOUR : undefined}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            onChangeText={handleType}
            onSubmitEditing={handleDone}
            onBlur={handleDone}
        />
    );
}
