import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type PixelMetrics = {
    density: number;
    width: number;
    height: number;
    top: number;
    right: number;
    bottom: number;
    left: number;
};

export type Placement = {
    x: number;
    y: number;
    width: number;
    height: number;
    /** False leaves the window as it is; a new one starts hidden. */
    reveal: boolean;
    /** Keeps Android's Back swipe off the window. */
    claimsEdge: boolean;
};

export type WindowTouch = { id: string; down: boolean };

/** All lengths are in pixels. */
export interface Spec extends TurboModule {
    place(id: string, placement: Placement): void;
    hide(id: string): void;
    removeAll(): void;
    dim(alpha: number): void;
    /** The window alpha past which Android stops touches from passing through. */
    touchOpacityLimit(): number;
    metrics(): PixelMetrics;
    wake(): void;
    sleep(): void;
    observe(): void;
    readonly onChange: CodegenTypes.EventEmitter<void>;
    readonly onTouch: CodegenTypes.EventEmitter<WindowTouch>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Overlays');
