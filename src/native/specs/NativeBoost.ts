import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
    /** False when the device refuses the effect. */
    setGain(millibels: number): Promise<boolean>;
    release(): void;
    readonly onLost: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Boost');
