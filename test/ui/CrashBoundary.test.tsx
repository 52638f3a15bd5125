import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '@/components/CrashBoundary';
import { PaletteContext } from '@/hooks/usePalette';
import { APP_PALETTES } from '@/theme';

const fault = new Error('broken');
let broken;

function Fragile() {
    if (broken) {
        throw fault;
    }
    return <Text>Working</Text>;
}

function renderBroken(props = {}) {
    broken = true;
    const onCrash = jest.fn();
    render(
        <PaletteContext value={APP_PALETTES.dark}>
            <CrashBoundary onCrash={onCrash} {...props}>
                <Fragile />
            </CrashBoundary>
        </PaletteContext>,
    );
    return onCrash;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('reports a crash once and says so in the theme’s colours', () => {
    const onCrash = renderBroken();
    expect(onCrash.mock.calls).toEqual([[fault]]);
    expect(screen.getByText('Something went wrong')).toHaveStyle({ color: APP_PALETTES.dark.text });
});

test('Try again shows the screen once the fault has passed', () => {
    const onCrash = renderBroken();
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(onCrash).toHaveBeenCalledTimes(2);

    broken = false;
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(screen.getByText('Working')).toBeOnTheScreen();
});

test('a fallback of null leaves nothing behind', () => {
    const onCrash = renderBroken({ fallback: null });
    expect(screen.toJSON()).toBeNull();
    expect(onCrash).toHaveBeenCalledTimes(1);
});
