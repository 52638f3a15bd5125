import type { Prompt } from '../../phone/appProcess';
import { usePhone } from '../usePhone';
import { DialogFrame } from './DialogFrame';
import { TimePicker } from './TimePicker';

const ALLOW = { accept: 'Allow', refuse: 'Don’t allow' };

const QUESTIONS = {
    notifications: {
        glyph: 'bell',
        title: 'Allow Thumbwheel to send you notifications?',
        ...ALLOW,
    },
    bluetooth: {
        glyph: 'bluetooth',
        title: 'Allow Thumbwheel to connect to nearby devices?',
        ...ALLOW,
    },
    tile: {
        glyph: 'grid',
        title: 'Put the Thumbwheel tile in Quick Settings?',
        accept: 'Place it',
    },
    widget: {
        glyph: 'layout',
        title: 'Put the Thumbwheel widget on the launcher?',
        accept: 'Place it',
    },
} as const;

export function SystemDialog({ prompt }: { prompt: Prompt }) {
    const phone = usePhone();

    if (prompt.kind === 'time') {
        return <TimePicker initialMinute={prompt.minute} />;
    }
    const question = QUESTIONS[prompt.kind === 'shortcut' ? prompt.shortcut : prompt.access];
    return <DialogFrame {...question} onAccept={() => phone.answerPrompt(true)} />;
}
