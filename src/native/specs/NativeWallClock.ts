import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
    utcOffset(instant: number): number;
    is24Hour(): boolean;
    bootCount(): number;
    /** An exact one needs the permission. The other kind may ring late. */
    setAlarm(instant: number, exact: boolean): void;
    cancelAlarm(): void;
    /** Lets the phone sleep again after an alarm. */
    releaseWakeLock(): void;
    observe(): void;
    readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WallClock');
