import { useWindowDimensions } from 'react-native';
import { TYPE } from '@/theme';
import { AppText } from './AppText';

const MAX_SCALE = 1.3;

interface TitleProps {
    text: string;
    variant: 'display' | 'title';
    centered?: boolean;
}

/** Large already, so it follows the font size setting only as far as its words stay whole. */
export function Title({ text, variant, centered }: TitleProps) {
    const scale = Math.min(useWindowDimensions().fontScale, MAX_SCALE);
    const { fontSize, lineHeight } = TYPE[variant];
    return (
        <AppText
            role="heading"
            variant={variant}
            centered={centered}
            numberOfLines={2}
            allowFontScaling={false}
            style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
        >
            {text}
        </AppText>
    );
}
