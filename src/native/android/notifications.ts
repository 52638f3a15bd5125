import type { Clock } from '@/native/Clock';
import type { NotificationContent, NotificationId, Notifications } from '@/native/Notifications';
import type { Spec as Shade } from '@/native/specs/NativeShade';

// Android drops updates that come faster than about five a second, the last of a drag included.
const SPACING_MS = 250;

export function createNotifications(native: Shade, clock: Pick<Clock, 'after'>): Notifications {
    const waiting = new Map<NotificationId, NotificationContent>();
    let resting = false;

    function postNext() {
        const [next] = waiting;
        resting = next !== undefined;
        if (next) {
            const [id, { title, text, buttons, tapAction }] = next;
            waiting.delete(id);
            clock.after(SPACING_MS, postNext);
            native.post(id, title, text, buttons, tapAction ?? null);
        }
    }

    return {
        async post(id, content) {
            waiting.set(id, content);
            if (!resting) {
                postNext();
            }
        },
        async cancel(id) {
            waiting.delete(id);
            native.cancel(id);
        },
    };
}
