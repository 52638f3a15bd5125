import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type Sample = { x: number; y: number; z: number; at: number };

export interface Spec extends TurboModule {
    /** Reports the gravity-free samples that reach `floor`, in m/s². A second call replaces it. */
    start(floor: number): void;
    stop(): void;
    readonly onSample: CodegenTypes.EventEmitter<Sample>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Motion');
