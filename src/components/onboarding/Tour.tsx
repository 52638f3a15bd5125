import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import {
    ScrollView,
    StyleSheet,
    useWindowDimensions,
    View,
    type NativeScrollEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Title } from '@/components/Title';
import { usePalette } from '@/hooks/usePalette';
import { useSelect } from '@/hooks/useRuntime';
import { RADIUS, SPACE } from '@/theme';
import { AppLevelsArt } from './AppLevelsArt';
import { DimmerArt } from './DimmerArt';
import { PanelArt } from './PanelArt';

/** Breaks each text into two even lines. */
const TEXT_WIDTH = 272;

const PAGE_ROUNDING = 0.05;

const PAGES = [
    {
        Art: PanelArt,
        title: 'Volume, on screen',
        text: 'One floating button opens every slider, over any app.',
    },
    {
        Art: DimmerArt,
        title: 'Past the limits',
        text: 'Dim below the minimum at night, and boost what is too quiet.',
    },
    {
        Art: AppLevelsArt,
        title: 'Set it once',
        text: 'Levels follow your apps, your headphones and your day.',
    },
];

export const LAST_TOUR_PAGE = PAGES.length - 1;

export interface TourHandle {
    turnTo: (page: number) => void;
}

interface TourProps {
    page: number;
    onPageChange: (page: number) => void;
    ref: Ref<TourHandle>;
}

export function Tour({ page, onPageChange, ref }: TourProps) {
    const { accent, outline } = usePalette();
    const maxWidth = TEXT_WIDTH * useWindowDimensions().fontScale;
    const animated = !useReducedMotion();
    const inFront = useSelect('screen', ({ appInFront }) => appInFront);
    const pager = useRef<ScrollView>(null);
    const [width, setWidth] = useState(0);

    useImperativeHandle(ref, () => ({
        turnTo: (index) => pager.current?.scrollTo({ x: index * width, animated }),
    }));

    const handleScroll = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) => {
        // A rotation scrolls too, while the pages are not yet as wide as the pager.
        const pagesAcross = contentSize.width / layoutMeasurement.width;
        if (Math.abs(pagesAcross - PAGES.length) < PAGE_ROUNDING) {
            onPageChange(Math.round(contentOffset.x / layoutMeasurement.width));
        }
    };

    return (
        <View
            style={styles.tour}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
            <ScrollView
                ref={pager}
                horizontal
                pagingEnabled
                role="group"
                aria-label="What Thumbwheel does"
                tabIndex={0}
                showsHorizontalScrollIndicator={false}
                onContentSizeChange={() =>
                    pager.current?.scrollTo({ x: page * width, animated: false })
                }
                scrollEventThrottle={32}
                onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
            >
                {width > 0 &&
                    PAGES.map(({ Art, title, text }, index) => (
                        <View
                            key={title}
                            aria-hidden={index !== page}
                            style={[styles.page, { width }]}
                        >
                            <View aria-hidden style={styles.art}>
                                <View style={StyleSheet.absoluteFill}>
                                    <Art playing={inFront && index === page} />
                                </View>
                            </View>
                            <Title variant="display" text={title} centered />
                            <AppText tone="muted" centered style={[styles.text, { maxWidth }]}>
                                {text}
                            </AppText>
                        </View>
                    ))}
            </ScrollView>
            <View style={styles.dots}>
                {PAGES.map(({ title }, index) => (
                    <View
                        key={title}
                        style={[
                            styles.dot,
                            index === page && styles.currentDot,
                            { backgroundColor: index === page ? accent : outline },
                        ]}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    tour: { flexGrow: 1, gap: SPACE.md, paddingVertical: SPACE.lg },
    page: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.xl },
    art: { flexGrow: 1, minHeight: 64, maxHeight: 200, marginBottom: SPACE.md },
    text: { width: '100%', alignSelf: 'center' },
    dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
    dot: { width: 8, height: 8, borderRadius: RADIUS.round },
    currentDot: { width: 24 },
});
