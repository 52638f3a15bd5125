import { useState } from 'react';
import { TextField } from '@/components/TextField';
import { parseHexColor } from '@/utils/hexColor';

const NOT_A_COLOUR = 'Use 3 or 6 hex digits (0–9, A–F), like 2563EB.';

interface HexFieldProps {
    color: string;
    onChange: (color: string) => void;
}

interface Entry {
    text: string;
    /** The colour from before the typing began. */
    before: string;
    refused: boolean;
}

const colorOf = ({ text, before }: Entry) => parseHexColor(text) ?? before;

/** A colour applies as it is typed. While the text is not one, the colour from before stands. */
export function HexField({ color, onChange }: HexFieldProps) {
    const [entry, setEntry] = useState<Entry | null>(null);
    const chosenElsewhere = entry && colorOf(entry) !== color;
    if (chosenElsewhere) {
        setEntry(null);
    }

    const handleType = (text: string) => {
        const typed = { text, before: entry?.before ?? color, refused: false };
        setEntry(typed);
        onChange(colorOf(typed));
    };
    const handleDone = () => {
        const refused = entry && entry.text.trim() !== '' && !parseHexColor(entry.text);
        setEntry(refused ? { ...entry, refused } : null);
    };

    return (
        <TextField
            label="Hex colour"
            value={entry?.text ?? color}
            error={entry?.refused ? NOT_A_COLOUR : undefined}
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
