import { RANGES } from '@/config/ranges';
import { BOOST_UNSUPPORTED } from '@/native/AudioControl';
import { setIfChanged, watch } from '@/store/changes';
import type { LiveBoost } from '@/store/liveStores';
import { SPEAKER } from '@/types/audio';
import { clamp } from '@/utils/clamp';
import { isRecent } from '@/utils/isRecent';
import { isHeadphones } from '@/utils/outputs';
import type { ServiceContext } from './ServiceContext';

// An effect lost again this soon belongs to another app now.
const LOST_AGAIN_MS = 1000;

const isUnsupported = (error: unknown) =>
    error instanceof Object && 'code' in error && error.code === BOOST_UNSUPPORTED;

export function createBoostService({ device, stores, guarded }: ServiceContext) {
    const { audio, clock } = device;
    let lostAt: number | null = null;
    const livePct = () => stores.boost.getState().pct;
    const onSpeaker = () => stores.levels.getState().output === SPEAKER;
    const defaultPct = () => (onSpeaker() ? stores.settings.getState().boostPct : 0);

    function blocker(): LiveBoost['blockedBy'] {
        const { inCall, output } = stores.levels.getState();
        const limited = stores.settings.getState().headphoneLimitPct !== null;
        if (inCall) {
            return 'call';
        }
        return limited && isHeadphones(output) ? 'limit' : null;
    }

    const attach = guarded('boost', async (pct: number) => {
        try {
            await audio.setBoost(pct);
            if (pct > 0) {
                setIfChanged(stores.boost, { unsupported: false });
            }
        } catch (error) {
            if (livePct() === pct) {
                set(0);
            }
            if (!isUnsupported(error)) {
                throw error;
            }
            setIfChanged(stores.boost, { unsupported: true });
        }
    });

    function set(wanted: number) {
        const { serviceEnabled } = stores.settings.getState();
        const { output } = stores.levels.getState();
        const blockedBy = blocker();
        const { min, max } = RANGES.boostPct;
        const pct = serviceEnabled && !blockedBy ? clamp(Math.round(wanted), min, max) : 0;
        const changed = pct !== livePct();
        const differs = serviceEnabled && pct !== defaultPct();
        stores.effects.setState({ boost: differs ? { pct, output } : null });
        setIfChanged(stores.boost, { pct, blockedBy });
        if (changed) {
            attach(pct);
        }
    }

    /** The live boost stays while its output does. */
    function follow() {
        const { boost } = stores.effects.getState();
        set(boost?.output === stores.levels.getState().output ? boost.pct : defaultPct());
    }

    function handleLost() {
        if (isRecent(lostAt, clock.now(), LOST_AGAIN_MS)) {
            set(0);
        } else if (livePct() > 0) {
            lostAt = clock.now();
            attach(livePct());
        }
    }

    follow();
    watch(stores.settings, ['serviceEnabled', 'headphoneLimitPct'], follow);
    watch(stores.levels, ['output', 'inCall'], follow);
    watch(stores.settings, ['boostPct'], () => onSpeaker() && set(defaultPct()));
    // Some phones drop the effect between tracks without a word.
    watch(stores.levels, ['playing'], () => livePct() > 0 && attach(livePct()));
    audio.onBoostLost(guarded('boost', handleLost));

    return { set };
}
