export type Routes = {
    Welcome: undefined;
    Home: undefined;
    FloatingButton: undefined;
    EdgeSwipe: undefined;
    AppRules: undefined;
    RuleEditor: { packageName: string; label: string };
    Profiles: undefined;
    ProfileEditor: { profileId?: string };
    Bluetooth: undefined;
    Booster: undefined;
    Shake: undefined;
    Theme: undefined;
    Guard: undefined;
    History: undefined;
    Checkup: undefined;
};

/** The routes that open without parameters. */
export type PlainRoute = {
    [Name in keyof Routes]: Routes[Name] extends undefined ? Name : never;
}[keyof Routes];

declare global {
    namespace ReactNavigation {
        interface RootParamList extends Routes {}
    }
}
