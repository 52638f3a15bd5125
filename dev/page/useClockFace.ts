import { useMemo } from 'react';
import { usePhoneValue } from './usePhone';

export function useClockFace() {
    const { minute, timeZone, is24Hour } = usePhoneValue(({ state }) => ({
        minute: state.now - (state.now % 60_000),
        timeZone: state.zone,
        is24Hour: state.is24Hour,
    }));

    return useMemo(() => {
        const format = (options: Intl.DateTimeFormatOptions) =>
            new Date(minute).toLocaleString(is24Hour ? 'en-GB' : 'en-US', { timeZone, ...options });
        return {
            time: format({ timeStyle: 'short' }),
            date: format({ weekday: 'long', day: 'numeric', month: 'long' }),
        };
    }, [minute, timeZone, is24Hour]);
}
