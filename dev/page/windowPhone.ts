import { wrapControls, type Phone } from '../phone/createPhone';

// One for the app's promises, one for React's render and one for what its effects set off.
const TASKS_TO_SETTLE = 3;

export type WindowPhone = ReturnType<typeof createWindowPhone>;

declare global {
    interface Window {
        phone: WindowPhone;
    }
}

/** A message, because browsers slow down repeated timeouts. */
const nextTask = () =>
    new Promise<void>((resolve) => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = () => {
            port1.close();
            resolve();
        };
        port2.postMessage(null);
    });

export function createWindowPhone(phone: Phone<unknown>) {
    const controls = wrapControls(phone.inside.controls, async (call) => {
        call();
        for (let task = 0; task < TASKS_TO_SETTLE; task++) {
            await nextTask();
        }
    });
    return { ...controls, read: phone.read, readAudio: phone.readAudio };
}
