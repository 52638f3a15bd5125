import type { Access, Grants, SystemPage } from '@/types/access';
import type { Subscribe } from '@/types/events';

export interface Permissions {
    read(): Grants;
    /** Whether Android's battery settings may stop the service. */
    isBatteryRestricted(): boolean;
    /** Opens Android's dialog, or the settings page where there is none or it is used up. */
    request(access: Access): Promise<void>;
    open(page: SystemPage): Promise<void>;
    /** A grant or the battery setting may have changed. Also fires on each return to the app. */
    onChange: Subscribe;
}
