import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createRuntime } from '@/services/createRuntime';
import App from '../../App';
import { createPhone } from '../../dev/phone/createPhone';
import { asStored, RULES } from '../runtime/harness';

// These are the states that a browser cannot reach: Android's Back, and a phone that fails.

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.setTimeout(60_000);

const press = (name) => userEvent.press(screen.getByRole('button', { name }));

async function open(title, alter = () => ({})) {
    const phone = createPhone({
        launch: (device) => createRuntime({ ...device, ...alter(device) }),
    });
    const settings = { onboardingDone: true, serviceEnabled: true };
    phone.reset({ stored: asStored({ settings, appRules: RULES.slice(0, 1) }) });
    render(<App runtime={phone.app()} />);
    await press(title);
    return phone;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('Android’s Back asks before unsaved changes are lost', async () => {
    const handlers = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
        handlers.push(handler);
        return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
    });
    const pressBack = () => act(async () => handlers.findLast((handler) => handler()));
    await open(/^Profiles/);
    await press('Add profile');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Gym'));

    await pressBack();
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym');
    await pressBack();
    await press('Discard');
    expect(screen.queryByLabelText('Name')).toBeNull();
});

test('Per-app shows that it is loading, keeps the rules when listing fails, and tries again', async () => {
    let fail;
    const list = jest.fn().mockReturnValueOnce(new Promise((_resolve, reject) => (fail = reject)));
    await open(/^Per-app/, ({ apps }) => ({
        apps: { ...apps, list: list.mockImplementation(apps.list) },
    }));
    expect(screen.getByLabelText('Loading apps')).toBeOnTheScreen();

    await act(async () => fail(new Error('The package manager died')));
    expect(screen.getByText('Your apps could not be listed')).toBeOnTheScreen();
    expect(screen.getByText('Media 90%')).toBeOnTheScreen();
    expect(screen.queryByText('not installed')).toBeNull();

    await press('Try again');
    expect(screen.getByText('8 apps')).toBeOnTheScreen();
});

test('the check-up notices a service that Android stopped, and restarts it', async () => {
    const phone = await open(/Check-up/);
    await act(async () => {
        phone.app().device.service.stop();
        phone.settle();
    });
    await press('Check again');
    expect(screen.getByText(/Android has stopped it/)).toBeOnTheScreen();

    await press('Restart');
    await act(async () => phone.settle());
    expect(screen.getByText('Everything is working')).toBeOnTheScreen();
    expect(phone.read().serviceRunning).toBe(true);
});
