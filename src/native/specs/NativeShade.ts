import { type TurboModule, TurboModuleRegistry } from 'react-native';

export type ShadeButton = { label: string; action: string };

export interface Spec extends TurboModule {
    post(
        id: string,
        title: string,
        text: string,
        buttons: ShadeButton[],
        tapAction: string | null,
    ): void;
    cancel(id: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Shade');
