import CommunitySlider from '@react-native-community/slider';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Slider } from '@/components/Slider';

function renderSlider(props = {}) {
    const changes = [];
    const commits = [];
    render(
        <Slider
            label="Size"
            value={50}
            keyStep={10}
            onChange={(value) => changes.push(value)}
            onCommit={(value) => commits.push(value)}
            {...props}
        />,
    );
    return { changes, commits };
}

const track = () => screen.UNSAFE_getByType(CommunitySlider);
const readerStep = (actionName) =>
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });

test('a drag reports each new value once and commits the last', () => {
    const seen = renderSlider();
    fireEvent(track(), 'slidingStart');
    [51, 51, 60].forEach((value) => fireEvent(track(), 'valueChange', value));
    expect(seen.commits).toEqual([]);
    fireEvent(track(), 'slidingComplete');
    expect(seen).toEqual({ changes: [51, 60], commits: [60] });
});

test('a held thumb is left to the library, and goes back when the value was not taken', () => {
    const handed = [];
    const note = (_, phase) => phase !== 'mount' && handed.push(track().props.value);
    render(
        <Profiler id="slider" onRender={note}>
            <Slider label="Size" value={50} />
        </Profiler>,
    );
    fireEvent(track(), 'slidingStart');
    [60, 70, 80].forEach((value) => fireEvent(track(), 'valueChange', value));
    fireEvent(track(), 'slidingComplete');
    expect(handed).toEqual([50, 80, 50]);
});

test('a scroll that takes the touch over puts the value back', () => {
    const seen = renderSlider();
    fireEvent(track(), 'slidingStart');
    fireEvent(track(), 'valueChange', 18);
    fireEvent(track(), 'responderTerminate');
    expect(seen).toEqual({ changes: [18, 50], commits: [50] });
});

test('a screen reader’s step commits at once and stays in range', () => {
    const { commits } = renderSlider({ value: 95 });
    readerStep('increment');
    readerStep('decrement');
    expect(commits).toEqual([100, 85]);
});

test('a move with no finger down, as from Android’s own key handling, commits at once', () => {
    const { commits } = renderSlider({ min: 20 });
    fireEvent(track(), 'valueChange', 35);
    expect(commits).toEqual([55]);
});

test('a disabled slider ignores a screen reader', () => {
    const seen = renderSlider({ disabled: true });
    readerStep('increment');
    expect(seen).toEqual({ changes: [], commits: [] });
});
