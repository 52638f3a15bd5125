import type { Disclosure } from '@/hooks/useAccessRequest';
import { ConfirmDialog } from './ConfirmDialog';

const MESSAGE = [
    'Thumbwheel uses Android’s accessibility service only to learn which app is in front, even while Thumbwheel is closed, so that it can apply your per-app rules.',
    'It cannot read your screen or what you type. The app’s name stays on this phone and is never shared.',
].join('\n\n');

export function AccessDisclosure({ visible, onAgree, onDecline }: Disclosure) {
    return (
        <ConfirmDialog
            visible={visible}
            title="Let Thumbwheel see which app is open?"
            message={MESSAGE}
            confirmLabel="Agree"
            cancelLabel="Decline"
            onConfirm={onAgree}
            onCancel={onDecline}
        />
    );
}
