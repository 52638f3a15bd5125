import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
    isGranted(access: string): boolean;
    /** True between a first refusal of the permission's dialog and the final one. */
    wasRefusedOnce(permission: string): boolean;
    battery(): { exempt: boolean; backgroundRestricted: boolean };
    /** False when this phone has no such page. */
    openPage(page: string): Promise<boolean>;
    observe(): void;
    readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Grants');
