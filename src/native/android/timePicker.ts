import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { Clock } from '@/native/Clock';
import type { TimePicker } from '@/native/Device';

export function createTimePicker(clock: Pick<Clock, 'is24Hour'>): TimePicker {
    return {
        pick: (initialMinute) =>
            new Promise((resolve, reject) =>
                DateTimePickerAndroid.open({
                    mode: 'time',
                    is24Hour: clock.is24Hour(),
                    // In UTC every minute of the day exists, also on the night the clocks change.
                    timeZoneName: 'UTC',
                    value: new Date(Date.UTC(2000, 0, 1, 0, initialMinute)),
                    onValueChange: (_event, picked) =>
                        resolve(picked.getUTCHours() * 60 + picked.getUTCMinutes()),
                    onDismiss: () => resolve(null),
                    onError: reject,
                }),
            ),
    };
}
