import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
    read(): { value: number; adaptive: boolean };
    /** The top of the range as the maker declares it, or 0. */
    declaredMaximum(): number;
    /** Both writes give false without the settings permission. */
    write(value: number): boolean;
    writeAdaptive(on: boolean): boolean;
    observe(): void;
    readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Backlight');
