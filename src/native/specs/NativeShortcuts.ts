import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
    canOfferTile(): boolean;
    /** True when the tile was there already. */
    offerTile(): Promise<boolean>;
    canOfferWidget(): boolean;
    offerWidget(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Shortcuts');
