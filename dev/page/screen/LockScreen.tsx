import { Glyph } from '../Glyph';
import { usePhone } from '../usePhone';
import { ClockFace } from './ClockFace';
import { NotificationList } from './NotificationList';

export function LockScreen({ asleep }: { asleep: boolean }) {
    const phone = usePhone();

    if (asleep) {
        return (
            <button className="key asleep" onClick={() => phone.lock()}>
                Tap to wake
            </button>
        );
    }
    return (
        <section className="view system" aria-label="Lock screen">
            <ClockFace />
            <NotificationList />
            <button className="key pill solid last" onClick={() => phone.setScreen(true)}>
                <Glyph name="unlock" />
                Unlock the phone
            </button>
        </section>
    );
}
