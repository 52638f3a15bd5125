import { memo, useEffect, useRef, type PointerEvent as ReactPointerEvent } from 'react';
import { OverlayRoot } from '@/OverlayRoot';
import type { SurfaceId } from '@/types/overlay';
import { overlaysCanShow } from '../../phone/visibility';
import { usePhone, usePhonePaint, usePhoneValue } from '../usePhone';

const StableRoot = memo(OverlayRoot);

function useFingerCount() {
    const phone = usePhone();
    const fingers = useRef(new Set<number>()).current;

    useEffect(() => {
        const listening = new AbortController();
        function lift({ pointerId }: PointerEvent) {
            if (fingers.delete(pointerId) && fingers.size === 0) {
                phone.touchOverlay(false);
            }
        }
        addEventListener('pointerup', lift, { capture: true, signal: listening.signal });
        addEventListener('pointercancel', lift, { capture: true, signal: listening.signal });
        return () => listening.abort();
    }, [fingers, phone]);

    return ({ pointerId }: ReactPointerEvent) => {
        if (fingers.add(pointerId).size === 1) {
            phone.touchOverlay(true);
        }
    };
}

function OverlayWindow({ surface }: { surface: SurfaceId }) {
    const phone = usePhone();
    const { runtime, identity, visible, ...frame } = usePhoneValue((system) => {
        const window = system.process?.windows.get(surface);
        return {
            runtime: window && phone.app(),
            identity: `${system.process?.pid}.${window?.serial}`,
            visible: window?.shown && overlaysCanShow(system),
            left: window?.frame.x,
            top: window?.frame.y,
            width: window?.frame.width,
            height: window?.frame.height,
        };
    });

    return (
        <div
            className={visible ? 'overlay-window' : 'overlay-window unseen'}
            style={frame}
            data-testid={`window-${surface}`}
        >
            {runtime && <StableRoot key={identity} runtime={runtime} surface={surface} />}
        </div>
    );
}

function Dimmer() {
    const shown = usePhoneValue((system) => overlaysCanShow(system) && !!system.process?.dimAlpha);
    const veil = usePhonePaint(({ style }, { process }) => {
        style.opacity = `${process?.dimAlpha ?? 0}`;
    });
    return shown && <div ref={veil} className="dimmer" data-testid="dimmer" />;
}

export function OverlayWindows() {
    const surfaces = usePhoneValue(({ process }) => [...(process?.windows.keys() ?? [])]);
    const handleFingerDown = useFingerCount();

    return (
        <div role="region" aria-label="Overlay layer" onPointerDownCapture={handleFingerDown}>
            <Dimmer />
            {surfaces.map((surface) => (
                <OverlayWindow key={surface} surface={surface} />
            ))}
        </div>
    );
}
