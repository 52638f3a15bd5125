import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
    /** False when Android allows no start from the background just now. */
    start(): boolean;
    /** False when the service was started again after the last action taken; it then runs on. */
    stop(): boolean;
    isRunning(): boolean;
    /** The oldest waiting action. */
    takeAction(): string | null;
    mirror(enabled: boolean, startAtBoot: boolean, buttonShown: boolean, muted: boolean): void;
    observe(): void;
    /** An action may be waiting. */
    readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Control');
