import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { OverlayRoot } from '@/OverlayRoot';
import * as levelRow from '@/components/overlay/LevelRow';
import * as touchable from '@/components/Touchable';
import * as buttonDrag from '@/hooks/overlay/useButtonDrag';
import { HOME, setUp } from '../runtime/harness';

function mount(surface) {
    const phone = setUp();
    phone.open(HOME);
    const onRender = jest.fn();
    render(
        <Profiler id={surface} onRender={onRender}>
            <OverlayRoot runtime={phone.app()} surface={surface} />
        </Profiler>,
    );
    const openPanel = () => act(() => phone.inApp(({ overlays }) => overlays.openPanel()));
    return { phone, onRender, openPanel };
}

const readerAction = (name, actionName) =>
    fireEvent(screen.getByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } });

function breakPart(module, name) {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    return jest.spyOn(module, name).mockImplementation(() => {
        throw new Error('broken');
    });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('a drag renders only its own row', () => {
    const rows = jest.spyOn(levelRow, 'LevelRow');
    const controls = jest.spyOn(touchable, 'Touchable');
    const { phone, openPanel } = mount('panel');
    openPanel();
    rows.mockClear();
    controls.mockClear();

    const thumb = screen.getByLabelText('Media volume').find(({ props }) => props.onSlidingStart);
    act(() => phone.touchOverlay(true));
    act(() => thumb.props.onSlidingStart());
    [40, 41, 60, 80].forEach((pct) => act(() => thumb.props.onValueChange(pct)));
    act(() => thumb.props.onSlidingComplete());
    act(() => phone.touchOverlay(false));

    expect(phone.writes.map(({ steps }) => steps)).toEqual([6, 9, 12]);
    expect(new Set(rows.mock.calls.map(([{ title }]) => title))).toEqual(new Set(['Media']));
    expect(controls).not.toHaveBeenCalled();
});

test('moves within one step are shown, but saved only on release', async () => {
    const { phone, openPanel } = mount('panel');
    openPanel();
    const { storageWrites } = phone.read();
    const thumb = screen.getByLabelText('Media volume').find(({ props }) => props.onSlidingStart);
    act(() => thumb.props.onSlidingStart());
    [32, 31, 30].forEach((pct) => act(() => thumb.props.onValueChange(pct)));
    expect(await screen.findByText('30%', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(phone.read().storageWrites).toBe(storageWrites);
    act(() => thumb.props.onSlidingComplete());
    expect(phone.shown('media').pct).toBe(30);
});

test('a moving finger redraws the figure ten times a second, however long it moves', () => {
    const { phone, openPanel } = mount('panel');
    openPanel();
    const thumb = () => screen.getByLabelText('Boost').find(({ props }) => props.onSlidingStart);
    const figures = new Set();
    act(() => thumb().props.onSlidingStart());
    for (let pct = 1; pct <= 50; pct++) {
        act(() => thumb().props.onValueChange(pct));
        expect(phone.read().boostPct).toBe(pct);
        const figure = screen.getByText(/^\+/, { includeHiddenElements: true });
        figures.add(figure.children[0].children[0]);
        act(() => jest.advanceTimersByTime(20));
    }
    expect(figures.size).toBe(10);
    act(() => jest.advanceTimersByTime(100));
    expect(screen.getByText('+50%', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the closed panel does not render for events, and opens up to date', () => {
    const { phone, onRender, openPanel } = mount('panel');
    onRender.mockClear();
    act(() => phone.setSteps('media', 12));
    act(() => phone.setBrightness(20));
    act(() => phone.setPlaying(true));
    expect(onRender).not.toHaveBeenCalled();
    openPanel();
    expect(screen.getByLabelText('Media volume')).toHaveAccessibilityValue({ now: 80 });
    expect(screen.getByLabelText('Brightness')).toHaveAccessibilityValue({ now: 20 });
    expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
});

test('a screen reader moves a stream by one device step', () => {
    const { phone, openPanel } = mount('panel');
    openPanel();
    readerAction('Call volume', 'increment');
    readerAction('Media volume', 'decrement');
    expect(phone.steps()).toMatchObject({ call: 4, media: 4 });
});

test('a screen reader opens the panel from the button', () => {
    const { phone } = mount('button');
    readerAction('Open volume panel', 'activate');
    expect(phone.read().windows.panel.shown).toBe(true);
});

test('a crashed panel is reported, gets out of the way and works at the next tap', () => {
    const rows = jest.spyOn(levelRow, 'LevelRow');
    const { phone, openPanel } = mount('panel');
    openPanel();
    breakPart(levelRow, 'LevelRow');
    act(() => phone.setSteps('media', 9));
    expect(phone.read().crashes).toHaveLength(1);
    expect(phone.read().windows).toMatchObject({
        panel: { shown: false },
        notice: { shown: true },
    });

    openPanel();
    expect(phone.read().windows.panel.shown).toBe(false);

    rows.mockRestore();
    openPanel();
    expect(phone.read().windows.panel.shown).toBe(true);
    expect(screen.getByLabelText('Media volume')).toHaveAccessibilityValue({ now: 60 });
    expect(phone.notice()).toBeUndefined();
});

test('a crashed button leaves a plain one, is tried ever more rarely, and recovers', () => {
    const broken = breakPart(buttonDrag, 'useButtonDrag');
    const { phone } = mount('button');
    for (let second = 0; second < 60; second++) {
        act(() => phone.advance(1000));
    }
    expect(phone.read().crashes).toHaveLength(6);
    fireEvent.press(screen.getByLabelText('Open volume panel'));
    expect(phone.read().windows.panel.shown).toBe(true);

    broken.mockRestore();
    act(() => phone.advance(10_000));
    readerAction('Open volume panel', 'activate');
    expect(phone.read().windows.panel.shown).toBe(true);
});
