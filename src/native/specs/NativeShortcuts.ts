import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
    canOfferTile(): boolean;
    offerTile(): void;
    canOfferWidget(): boolean;
    offerWidget(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Shortcuts');
