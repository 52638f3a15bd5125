import { createContext, memo, use, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { formatPct, Slider } from '@/components/Slider';
import { usePanelUse } from '@/hooks/overlay/usePanelUse';
import { useSteady } from '@/hooks/overlay/useSteady';
import { usePalette } from '@/hooks/usePalette';
import { usePreference } from '@/hooks/useRuntime';
import { SIZE, SPACE, TYPE } from '@/theme';
import type { Access } from '@/types/access';
import type { Direction } from '@/utils/swipeStepper';
import { matchesFields } from '@/utils/matchesFields';
import { useIsMinimal } from './panelLook';
import { RowNote } from './RowNote';
import { StepButton } from './StepButton';

const VALUE_WIDTH = 54;
// Past this text size a caption needs the row's whole width.
const LARGE_TEXT = 1.3;
const HALF_THUMB = 10;

export interface RowFaceProps {
    title: string;
    /** The slider's name, where the title alone would not do. */
    name?: string;
    /** A word after the title, such as "Vibrate". */
    status?: string;
    /** The mark of whoever is in charge. */
    mark?: IconName;
    /** The row's icon or toggle. */
    lead: ReactElement<object>;
    value: number;
    min?: number;
    format?: (value: number) => string;
    boosted?: boolean;
    disabled?: boolean;
    note: string | null;
    mendedBy?: Access;
    dragged: boolean;
    /** A new value alone is not worth drawing yet. */
    moving: boolean;
    onChange: (value: number) => void;
    onCommit: (value: number) => void;
    onStep: (direction: Direction) => void;
}

/** The number beside the slider, which can change without the row being drawn again. */
export const FigureContext = createContext(0);

const Figure = ({ format }: { format: (value: number) => string }) => format(use(FigureContext));

/** Where a scale that runs below 0 crosses it. */
function ZeroMark({ min }: { min: number }) {
    const backgroundColor = usePalette().outline;
    const start = `${(100 * -min) / (100 - min)}%` as const;
    return (
        <View style={styles.scale}>
            <View style={[styles.zero, { start, backgroundColor }]} />
        </View>
    );
}

function RowFaceView({
    title,
    name = title,
    status,
    mark,
    lead,
    value,
    min = 0,
    format = formatPct,
    boosted = false,
    disabled = false,
    note,
    mendedBy,
    dragged,
    onChange,
    onCommit,
    onStep,
}: RowFaceProps) {
    const easyTouch = usePreference('easyTouch');
    const { fontScale } = useWindowDimensions();
    const captionAbove = easyTouch || fontScale > LARGE_TEXT;
    const captioned = !useIsMinimal() || captionAbove;
    const handleStep = usePanelUse()(onStep);
    // A note moves only the rows below it, so the dragged row's own need not wait.
    const shownNote = useSteady(note, ({ fingerDown }) => fingerDown && !dragged);

    const stepper = { name, disabled, onStep: handleStep };
    const figure = (
        <AppText
            aria-hidden
            variant="value"
            tone={boosted && value > 0 ? 'boost' : 'text'}
            style={[styles.figure, !captioned && { width: VALUE_WIDTH * fontScale }]}
        >
            <Figure format={format} />
        </AppText>
    );
    const caption = (
        <View aria-hidden style={[styles.caption, captionAbove ? styles.above : styles.tucked]}>
            <AppText variant="chip" numberOfLines={1} style={styles.title}>
                {title}
                {status && <AppText variant="detail" tone="muted">{` · ${status}`}</AppText>}
            </AppText>
            {mark && <Icon name={mark} size={TYPE.badge.fontSize} tone="muted" />}
            {figure}
        </View>
    );

    return (
        <View>
            {captionAbove && caption}
            <View style={[styles.row, easyTouch && styles.easyRow]}>
                <View style={styles.lead}>{lead}</View>
                <View style={styles.fill}>
                    {captioned && !captionAbove && caption}
                    <View style={[styles.controls, easyTouch && styles.easyControls]}>
                        {easyTouch && <StepButton direction={-1} {...stepper} />}
                        <View style={styles.fill}>
                            {min < 0 && !disabled && <ZeroMark min={min} />}
                            <Slider
                                label={name}
                                value={value}
                                min={min}
                                format={(at) => (status ? `${format(at)}, ${status}` : format(at))}
                                tone={boosted ? 'boost' : 'accent'}
                                disabled={disabled}
                                onChange={onChange}
                                onCommit={onCommit}
                                onStep={handleStep}
                            />
                        </View>
                        {easyTouch && <StepButton direction={1} {...stepper} />}
                        {!captioned && figure}
                    </View>
                </View>
            </View>
            {shownNote && <RowNote text={shownNote} mendedBy={mendedBy} />}
        </View>
    );
}

/** Within one drag, the handlers that it began with still serve. */
const looksTheSame = (
    before: RowFaceProps,
    { lead, value, moving, onChange, onCommit, onStep, ...looks }: RowFaceProps,
) =>
    looks.dragged &&
    (moving || value === before.value) &&
    matchesFields(before, looks) &&
    matchesFields(before.lead.props, lead.props);

export const RowFace = memo(RowFaceView, looksTheSame);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingEnd: SPACE.sm },
    easyRow: { gap: SPACE.xs, paddingEnd: 2, paddingBottom: SPACE.xs },
    lead: {
        minWidth: SIZE.target,
        minHeight: SIZE.target,
        alignItems: 'center',
        justifyContent: 'center',
    },
    fill: { flex: 1 },
    caption: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.xs,
        pointerEvents: 'none',
    },
    above: { paddingHorizontal: SPACE.sm },
    // The caption lies in the empty top of the slider's target.
    tucked: { marginTop: SPACE.xs, marginBottom: -14 },
    title: { flexShrink: 1 },
    figure: { marginStart: 'auto', textAlign: 'right' },
    controls: { flexDirection: 'row', alignItems: 'center' },
    easyControls: { gap: SPACE.sm },
    scale: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: HALF_THUMB,
        right: HALF_THUMB,
        justifyContent: 'center',
    },
    zero: { width: 2, height: 14, marginStart: -1, borderRadius: 1 },
});
