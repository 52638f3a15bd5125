import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather/static';
import { usePalette } from '@/hooks/usePalette';
import { ICON } from '@/theme';
import type { Tone } from './AppText';

export type IconName = FeatherIconName;

interface IconProps {
    name: IconName;
    size?: number;
    tone?: Tone;
    /** For an icon on a colour that is not the palette's. */
    color?: string;
}

/** Decoration: screen readers skip it, so whatever holds it carries the name. */
export function Icon({ name, size = ICON.regular, tone = 'text', color }: IconProps) {
    const palette = usePalette();
    return <Feather aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
}
