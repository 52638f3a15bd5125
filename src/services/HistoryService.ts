import { HISTORY_LENGTH } from '@/config/ranges';
import { SILENT, type AutomaticChange, type Levels } from '@/types/levels';
import { isRecent } from '@/utils/isRecent';
import { pctFor, toSteps } from '@/utils/steps';
import { DAY_MS } from '@/utils/wallTime';
import type { ServiceContext } from './ServiceContext';
import type { VolumeReport, VolumeService } from './VolumeService';

function isInForce({ stream, output, to }: AutomaticChange, levels: Levels) {
    const level = levels.streams[stream];
    const steps = stream === 'ring' && levels.ringerMode === 'silent' ? SILENT : level.steps;
    return toSteps(to, level) === steps && (stream !== 'media' || output === levels.output);
}

/** What the latest event changed and can still be put back. The limit would only undo the undo. */
export const undoableChanges = (history: readonly AutomaticChange[], levels: Levels) =>
    history.filter(
        (change) =>
            change.batch === history[0]?.batch &&
            !change.undone &&
            change.cause.kind !== 'limit' &&
            isInForce(change, levels),
    );

export function createHistoryService({ device, stores }: ServiceContext, volume: VolumeService) {
    const all = () => stores.history.getState().items;

    /** A stuck key is undone many times a second, and must not push everything else out. */
    function repeatsLatest({ stream, cause, to }: AutomaticChange) {
        const [latest] = all();
        return (
            (cause.kind === 'lock' || cause.kind === 'limit') &&
            latest?.cause.kind === cause.kind &&
            latest.stream === stream &&
            latest.to === to &&
            isRecent(Date.parse(latest.at), device.clock.now(), DAY_MS)
        );
    }

    function record({ landed, outside, before }: VolumeReport) {
        const batch = (all()[0]?.batch ?? 0) + 1;
        const changes = new Map<string, AutomaticChange>();
        for (const { stream, output, pct, reason, ...write } of landed) {
            if (reason) {
                const at = new Date(device.clock.now()).toISOString();
                const shown = before.streams[stream];
                const from = changes.get(stream)?.from ?? pctFor(write.from, shown.pct, shown);
                changes.set(stream, {
                    batch,
                    at,
                    stream,
                    output,
                    from,
                    to: pct,
                    ...reason,
                    undone: false,
                });
            }
        }
        const added = [...changes.values()].filter(
            (change) => outside.length === 0 || !repeatsLatest(change),
        );
        if (added.length > 0) {
            stores.history.setState({ items: [...added, ...all()].slice(0, HISTORY_LENGTH) });
        }
    }

    volume.onReport(record);

    return {
        undoLatest() {
            const changes = undoableChanges(all(), stores.levels.getState());
            stores.history.setState({
                items: all().map((item) =>
                    changes.includes(item) ? { ...item, undone: true } : item,
                ),
            });
            const levels = changes.map(({ stream, from }) => ({ stream, pct: from }));
            volume.dispatch({ type: 'undo', levels });
        },
        clear: () => stores.history.setState({ items: [] }),
    };
}
