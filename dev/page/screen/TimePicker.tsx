import { useState, type ChangeEvent, type FocusEvent } from 'react';
import { usePhone, usePhoneValue } from '../usePhone';
import { DialogFrame } from './DialogFrame';

const twoDigits = (value: number) => String(value).padStart(2, '0');

const isBetween = (text: string, low: number, high: number) =>
    /^\d+$/.test(text.trim()) && Number(text) >= low && Number(text) <= high;

const digitProps = (value: string, setValue: (text: string) => void) => ({
    value,
    inputMode: 'numeric' as const,
    maxLength: 2,
    onFocus: ({ target }: FocusEvent<HTMLInputElement>) => target.select(),
    onChange: ({ target }: ChangeEvent<HTMLInputElement>) => setValue(target.value),
});

export function TimePicker({ initialMinute }: { initialMinute: number }) {
    const phone = usePhone();
    const is24Hour = usePhoneValue(({ state }) => state.is24Hour);
    const initialHour = Math.floor(initialMinute / 60);
    const [hour, setHour] = useState(twoDigits(is24Hour ? initialHour : initialHour % 12 || 12));
    const [minute, setMinute] = useState(twoDigits(initialMinute % 60));
    const [half, setHalf] = useState(initialHour < 12 ? 'AM' : 'PM');
    const [error, setError] = useState('');

    function handleAccept() {
        const [low, high] = is24Hour ? [0, 23] : [1, 12];
        if (!isBetween(hour, low, high)) {
            setError(`Enter an hour from ${low} to ${high}.`);
        } else if (!isBetween(minute, 0, 59)) {
            setError('Enter a minute from 0 to 59.');
        } else {
            const hours = is24Hour ? Number(hour) : (Number(hour) % 12) + (half === 'PM' ? 12 : 0);
            phone.pickTime(`${hours}:${twoDigits(Number(minute))}`);
        }
    }

    return (
        <DialogFrame
            glyph="clock"
            title="Pick a time"
            accept="Use this time"
            onAccept={handleAccept}
        >
            <div className="time-fields">
                <input aria-label="Hour" data-first-field {...digitProps(hour, setHour)} />
                <span aria-hidden>:</span>
                <input aria-label="Minute" {...digitProps(minute, setMinute)} />
            </div>
            {!is24Hour && (
                <div className="day-halves" role="radiogroup" aria-label="Half of the day">
                    {['AM', 'PM'].map((choice) => (
                        <label key={choice} className="key pill">
                            <input
                                type="radio"
                                name="half"
                                checked={half === choice}
                                onChange={() => setHalf(choice)}
                            />
                            {choice}
                        </label>
                    ))}
                </div>
            )}
            {error && <p role="alert">{error}</p>}
        </DialogFrame>
    );
}
