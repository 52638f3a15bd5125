import { useClockFace } from '../useClockFace';

export function ClockFace() {
    const { time, date } = useClockFace();
    return (
        <p className="clock-face">
            <strong>{time}</strong>
            <span className="muted">{date}</span>
        </p>
    );
}
