import { lockOfferText } from '@/config/messages';
import type { Stream } from '@/types/audio';
import { isRecent } from '@/utils/isRecent';
import { withMember } from '@/utils/lists';
import type { NoticeService } from './NoticeService';
import type { ServiceContext } from './ServiceContext';
import type { OutsideChange } from './volume/model';
import type { VolumeReport, VolumeService } from './VolumeService';

// Long enough for a stuck key to cross 150 steps.
const DRIVEN_BACK_MS = 10_000;
const STRIKES_APART_MS = 120_000;

interface Correction {
    at: number;
    pct: number;
}

/** Switches the locks, which the volume step enforces, and offers one when a key seems stuck. */
export function createGuardService(
    { device, stores }: ServiceContext,
    volume: VolumeService,
    notices: NoticeService,
) {
    const corrections = new Map<Stream, Correction>();
    let lastStrike: { correction: Correction; stream: Stream; end: number } | null = null;

    function closeOffer() {
        const { stream } = stores.lockOffer.getState();
        if (stream && stores.notice.getState().current?.text === lockOfferText(stream)) {
            notices.dismiss();
        }
        stores.lockOffer.setState({ stream: null });
    }

    function setLocked(stream: Stream, locked: boolean) {
        stores.settings.setState(({ lockedStreams }) => ({
            lockedStreams: withMember(lockedStreams, stream, locked),
        }));
        if (stores.lockOffer.getState().stream === stream) {
            closeOffer();
        }
    }

    /** Locks at the level the user last set, not at the end that the key drove it to. */
    function acceptOffer() {
        const { stream } = stores.lockOffer.getState();
        if (!stream) {
            return;
        }
        const correction = corrections.get(stream);
        setLocked(stream, true);
        if (correction) {
            volume.controls.set(stream, correction.pct);
        }
    }

    function offerLock(stream: Stream) {
        const { serviceEnabled, lockOffered, lockedStreams } = stores.settings.getState();
        if (serviceEnabled && ![...lockOffered, ...lockedStreams].includes(stream)) {
            stores.settings.setState({ lockOffered: [...lockOffered, stream] });
            stores.lockOffer.setState({ stream });
            const action = { label: 'Lock', run: acceptOffer };
            notices.show({ icon: 'lock', text: lockOfferText(stream), action });
        }
    }

    /** Two corrections in a row, each stepped back to the same end, is a stuck key. */
    function watchForStuckKey({ stream, from, to }: OutsideChange) {
        const now = device.clock.now();
        const { min, max } = stores.levels.getState().streams[stream];
        const correction = corrections.get(stream);
        const steppedToEnd = Math.abs(to - from) === 1 && (to === min || to === max);
        if (!correction || !steppedToEnd || !isRecent(correction.at, now, DRIVEN_BACK_MS)) {
            return;
        }
        if (
            lastStrike?.stream === stream &&
            lastStrike.end === to &&
            lastStrike.correction !== correction &&
            isRecent(lastStrike.correction.at, now, STRIKES_APART_MS)
        ) {
            offerLock(stream);
        }
        lastStrike = { correction, stream, end: to };
    }

    /** The offer can stand for hours, and a level meant for the speaker must not reach the ears. */
    function dropOvertaken({ event, landed, before }: VolumeReport) {
        if (event.type === 'pick') {
            corrections.clear();
        }
        if (before.output !== stores.levels.getState().output) {
            corrections.delete('media');
        }
        landed.forEach(({ stream }) => corrections.delete(stream));
    }

    volume.onReport((report) => {
        const { asked, outside } = report;
        dropOvertaken(report);
        outside.forEach(watchForStuckKey);
        if (asked) {
            corrections.set(asked.stream, { at: device.clock.now(), pct: asked.pct });
        }
    });

    return { setLocked, acceptOffer, declineOffer: closeOffer };
}
