import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type ForwardWindow = { packageName: string };

export interface Spec extends TurboModule {
    latest(): string | null;
    observe(): void;
    readonly onChange: CodegenTypes.EventEmitter<ForwardWindow>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AppSwitch');
