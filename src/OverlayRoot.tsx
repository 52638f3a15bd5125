import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CrashBoundary } from '@/components/CrashBoundary';
import { EdgeStrip } from '@/components/overlay/EdgeStrip';
import { FloatingButton } from '@/components/overlay/FloatingButton';
import { LevelIndicator } from '@/components/overlay/LevelIndicator';
import { NoticeWindow } from '@/components/overlay/NoticeWindow';
import { Panel } from '@/components/overlay/Panel';
import { SpareButton } from '@/components/overlay/SpareButton';
import { RuntimeContext } from '@/hooks/useRuntime';
import type { Runtime } from '@/services/createRuntime';
import type { SurfaceId } from '@/types/overlay';

const SURFACES: Record<SurfaceId, ReactNode> = {
    button: <FloatingButton />,
    panel: <Panel />,
    edgeLeft: <EdgeStrip side="left" />,
    edgeRight: <EdgeStrip side="right" />,
    indicator: <LevelIndicator />,
    notice: <NoticeWindow />,
};

/** The root of each window over other apps. */
export function OverlayRoot({ runtime, surface }: { runtime: Runtime; surface: SurfaceId }) {
    const { overlays, reportCrash } = runtime;
    const attempt = useStore(overlays.state, (state) => state.attempt);
    // After a slow start, the first render can come later than the host's sleep.
    useEffect(() => overlays.redraw(), [overlays]);

    const handleCrash = (error: unknown) => {
        void reportCrash(error, `overlay ${surface}`);
        overlays.recover(surface);
    };

    return (
        <RuntimeContext value={runtime}>
            <CrashBoundary
                attempt={attempt}
                fallback={surface === 'button' ? <SpareButton /> : null}
                onCrash={handleCrash}
            >
                {SURFACES[surface]}
            </CrashBoundary>
        </RuntimeContext>
    );
}
