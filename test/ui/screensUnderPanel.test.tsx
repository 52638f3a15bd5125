import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Profiler } from 'react';
import App from '../../App';
import { setUp } from '../runtime/harness';

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.setTimeout(60_000);
jest.useFakeTimers();

// Theme's previews are live panels, so every drag concerns them.
test.each([
    ['volume', ({ volume }) => volume.set('media', 87), '87%'],
    ['boost', ({ boost }) => boost.set(35), '+35%'],
    ['brightness', ({ brightness }) => brightness.set(21), '21%'],
    ['the dimmer', ({ brightness }) => brightness.set(-30), 'Dimmed to −30%'],
])('the screens wait for a drag of %s to end, then catch up', async (_, drag, text) => {
    const phone = setUp({ settings: { onboardingDone: true } });
    const onRender = jest.fn();
    render(
        <Profiler id="screens" onRender={onRender}>
            <App runtime={phone.app()} />
        </Profiler>,
    );
    await userEvent.press(screen.getByRole('button', { name: /^Theme/ }));
    await act(() => jest.advanceTimersByTimeAsync(1000));
    onRender.mockClear();

    act(() => phone.touchOverlay(true));
    await act(async () => phone.inApp(drag));
    expect(onRender).not.toHaveBeenCalled();
    act(() => phone.touchOverlay(false));
    expect(screen.getAllByText(text, { includeHiddenElements: true })).not.toHaveLength(0);
});
