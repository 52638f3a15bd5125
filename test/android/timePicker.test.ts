import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createTimePicker } from '@/native/android/timePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
    DateTimePickerAndroid: { open: jest.fn() },
}));

function open(minute) {
    const answer = createTimePicker({ is24Hour: () => false }).pick(minute);
    return { answer, dialog: DateTimePickerAndroid.open.mock.lastCall[0] };
}

test("opens at the given time, in the phone's format, and answers in minutes", async () => {
    const { answer, dialog } = open(150);
    expect(dialog).toMatchObject({ is24Hour: false, timeZoneName: 'UTC' });
    expect(dialog.value.toISOString()).toContain('T02:30');
    dialog.onValueChange({}, new Date('2000-01-01T23:59Z'));
    expect(await answer).toBe(1439);
});

test('answers null when dismissed', async () => {
    const { answer, dialog } = open(0);
    dialog.onDismiss();
    expect(await answer).toBeNull();
});
