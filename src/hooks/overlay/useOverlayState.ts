import { useStore } from 'zustand';
import { useRuntime } from '@/hooks/useRuntime';
import type { OverlayState } from '@/services/overlay/overlayState';

export const useOverlayState = <Part>(select: (state: OverlayState) => Part) =>
    useStore(useRuntime().overlays.state, select);
