import type { TimePicker } from '@/native/Device';
import type { AppProcess, Prompt } from './appProcess';
import type { System } from './system';

export function closeDialog(process: AppProcess | null, accepted: boolean) {
    if (process?.dialog) {
        const { close } = process.dialog;
        process.dialog = null;
        close(accepted);
    }
}

export function openDialog(
    process: AppProcess,
    prompt: Prompt,
    close: (accepted: boolean) => void,
) {
    closeDialog(process, false);
    process.dialog = { prompt, close };
}

export const timePickerPort = (process: AppProcess): TimePicker => ({
    pick: (minute) =>
        new Promise(
            process.effect((resolve) => {
                const prompt: Prompt = { kind: 'time', minute };
                openDialog(process, prompt, (accepted) => resolve(accepted ? prompt.minute : null));
            }),
        ),
});

export const dialogControls = (system: System) => ({
    answerPrompt(accept: boolean) {
        if (!system.process?.dialog) {
            throw new Error('No dialog is open');
        }
        closeDialog(system.process, accept);
    },
    /** As in '17:30'. */
    pickTime(time: string) {
        const prompt = system.process?.dialog?.prompt;
        const [, hours, minutes] = /^([01]?\d|2[0-3]):([0-5]\d)$/.exec(time) ?? [];
        if (prompt?.kind !== 'time') {
            throw new Error('The time picker is not open');
        }
        if (!hours) {
            throw new Error(`"${time}" is not a time like 17:30`);
        }
        prompt.minute = Number(hours) * 60 + Number(minutes);
        closeDialog(system.process, true);
    },
});
