import GLYPHS from '@react-native-vector-icons/feather/glyphmaps/Feather.json';

export type GlyphName = keyof typeof GLYPHS;

/** A Feather icon, as large as the style sheet says. */
export const Glyph = ({ name }: { name: GlyphName }) => (
    <span aria-hidden className="glyph" data-text={String.fromCodePoint(GLYPHS[name])} />
);

interface GlyphButtonProps {
    glyph: GlyphName;
    label: string;
    className?: string;
    onClick: () => void;
}

export const GlyphButton = ({ glyph, label, className = '', onClick }: GlyphButtonProps) => (
    <button className={`key round ${className}`} aria-label={label} title={label} onClick={onClick}>
        <Glyph name={glyph} />
    </button>
);
