import { useShallow } from 'zustand/react/shallow';
import { useSelect } from '@/hooks/useRuntime';
import { panelPlace } from '@/services/overlay/panelPlace';
import { buttonFrame } from '@/utils/buttonPlace';
import { useOverlayState } from './useOverlayState';
import { useSteady } from './useSteady';

/** Once the panel has been touched its top stays put, and it grows downwards or scrolls. */
export function usePanelPlace(contentHeight: number) {
    const metrics = useOverlayState((state) => state.metrics);
    const button = useSelect(
        'settings',
        useShallow((settings) => buttonFrame(settings, metrics)),
    );
    const height = useSteady(contentHeight, ({ panelTouched }) => panelTouched);
    return { button, ...panelPlace(button, height, metrics) };
}
