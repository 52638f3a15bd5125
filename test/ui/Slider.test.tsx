import CommunitySlider from '@react-native-community/slider';
import { fireEvent, render, screen } from '@testing-library/react-native';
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

test('the thumb goes back when the value was not taken', () => {
    renderSlider();
    fireEvent(track(), 'slidingStart');
    fireEvent(track(), 'valueChange', 80);
    expect(track().props.value).toBe(80);
    fireEvent(track(), 'slidingComplete');
    expect(track().props.value).toBe(50);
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
