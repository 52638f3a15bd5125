import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import App from '../../App';
import { setUp } from '../runtime/harness';

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.setTimeout(60_000);
jest.useFakeTimers();

test('the screens draw nothing during a drag on the panel, and catch up when it ends', async () => {
    const phone = setUp({ settings: { onboardingDone: true } });
    const onRender = jest.fn();
    render(
        <Profiler id="screens" onRender={onRender}>
            <App runtime={phone.app()} />
        </Profiler>,
    );
    await act(() => jest.advanceTimersByTimeAsync(1000));
    onRender.mockClear();

    act(() => phone.touchOverlay(true));
    for (const level of [-10, -20, -30]) {
        await act(async () => phone.inApp(({ brightness }) => brightness.set(level)));
    }
    expect(onRender).not.toHaveBeenCalled();
    act(() => phone.touchOverlay(false));
    expect(screen.getByText('Dimmed to −30%')).toBeOnTheScreen();
});
