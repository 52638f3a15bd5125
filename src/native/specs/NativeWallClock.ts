import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
    utcOffset(instant: number): number;
    is24Hour(): boolean;
    bootCount(): number;
    setAlarm(instant: number): void;
    cancelAlarm(): void;
    /** Lets the phone sleep again after an alarm. */
    releaseWakeLock(): void;
    observe(): void;
    readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WallClock');
