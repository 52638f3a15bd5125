import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tour } from '@/components/onboarding/Tour';
import { RuntimeContext } from '@/hooks/useRuntime';
import { createRuntime } from '@/services/createRuntime';
import { createPhone } from '../../dev/phone/createPhone';

test.each([
    { when: 'a swipe', x: 390, viewport: 390, content: 1170, turnsTo: [[1]] },
    {
        when: 'a rotation, before the pages resize',
        x: 374,
        viewport: 796,
        content: 1170,
        turnsTo: [],
    },
    { when: 'a pager that has been removed', x: 0, viewport: 0, content: 0, turnsTo: [] },
])('the scroll event of $when', ({ x, viewport, content, turnsTo }) => {
    const onPageChange = jest.fn();
    render(
        <RuntimeContext value={createPhone({ launch: createRuntime }).app()}>
            <Tour ref={null} page={2} onPageChange={onPageChange} />
        </RuntimeContext>,
    );
    const pager = screen.getByLabelText('What Thumbwheel does');
    fireEvent(pager, 'layout', { nativeEvent: { layout: { width: 390 } } });
    fireEvent.scroll(pager, {
        nativeEvent: {
            contentOffset: { x },
            layoutMeasurement: { width: viewport },
            contentSize: { width: content },
        },
    });
    expect(onPageChange.mock.calls).toEqual(turnsTo);
});
