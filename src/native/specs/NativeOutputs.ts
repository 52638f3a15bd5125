import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type OutputDevice = {
    /** One of `AudioDeviceInfo.TYPE_*`. */
    type: number;
    /** May be empty or masked. */
    address: string;
    productName: string;
};

export interface Spec extends TurboModule {
    connected(): OutputDevice[];
    /** Where media would play now. Empty before Android 13, which cannot tell. */
    routed(): OutputDevice[];
    /** The name in Android's Bluetooth settings; null without the permission. */
    pairedDevice(address: string): { name: string | null };
    observe(): void;
    readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Outputs');
