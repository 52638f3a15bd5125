import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AdArea } from '@/components/home/AdArea';
import { RuntimeContext } from '@/hooks/useRuntime';
import { createRuntime } from '@/services/createRuntime';
import { createPhone } from '../../dev/phone/createPhone';

async function renderWith(adSlot) {
    const phone = createPhone({ launch: (device) => createRuntime({ ...device, adSlot }) });
    render(
        <RuntimeContext value={phone.app()}>
            <AdArea />
        </RuntimeContext>,
    );
    await act(async () => phone.settle());
    return phone;
}

afterEach(() => jest.restoreAllMocks());

test('takes no room without a vendor', async () => {
    await renderWith(undefined);
    expect(screen.toJSON()).toBeNull();
});

test.each([
    { ms: 4000, shown: true },
    { ms: 6000, shown: false },
])('an ad that takes $ms ms is shown: $shown', async ({ ms, shown }) => {
    let arrive;
    const phone = await renderWith({
        load: () => new Promise((resolve) => (arrive = resolve)),
        show: () => <Text>Ad</Text>,
    });
    phone.advance(ms);
    await act(async () => arrive());
    expect(screen.queryByText('Ad') !== null).toBe(shown);
});

test('a banner that throws collapses and is reported', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const Broken = () => {
        throw new Error('bad banner');
    };
    const phone = await renderWith({ load: async () => {}, show: () => <Broken /> });
    expect(screen.toJSON()).toBeNull();
    expect(phone.read().crashes).toEqual(['ad: bad banner']);
});
