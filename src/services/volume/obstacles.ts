import type { Stream } from '@/types/audio';
import type { Obstacle } from '@/types/levels';
import type { Request, Turn } from './model';
import { put } from './slots';

export function refuse(turn: Turn, { stream, pct }: Request, obstacle: Obstacle) {
    const { now, windows } = turn.world;
    turn.refusal = { stream, pct, obstacle, at: now, windowKey: windows[0]?.key };
}

export function forgetRefusal(turn: Turn, stream: Stream) {
    if (turn.refusal?.stream === stream) {
        turn.refusal = null;
    }
}

export function forgetObstacle(turn: Turn, stream: Stream) {
    turn.holds = put(turn.holds, stream, undefined);
    forgetRefusal(turn, stream);
}

export function dropOutdatedRefusal(turn: Turn) {
    const { refusal, phone, world } = turn;
    const ringerIsBack = refusal?.obstacle === 'ringerOff' && phone.ringerMode === 'normal';
    if (ringerIsBack || refusal?.windowKey !== world.windows[0]?.key) {
        turn.refusal = null;
    }
}
