export interface InstalledApp {
    packageName: string;
    label: string;
}

export interface PackageRoles {
    launchable: boolean;
    home: boolean;
    keyboard: boolean;
}

export interface InstalledApps {
    /** The launchable apps, each package once, in no order. */
    list(): Promise<InstalledApp[]>;
    /** An image URI, or null for an app that is not installed. */
    icon(packageName: string): Promise<string | null>;
    roles(packageName: string): PackageRoles;
}
