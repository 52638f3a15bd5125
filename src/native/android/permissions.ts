import type { Permissions } from '@/native/Permissions';
import type { Spec as NativeGrants } from '@/native/specs/NativeGrants';
import { type Access, ACCESSES, type Grants, type SystemPage } from '@/types/access';
import { changesOf } from './feed';
import { createLateLooks, type Timers } from './lateLooks';

const FIRST_API_WITH_PROMPT_GRANTS = 28;
const GRANT_LAGS_MS = [1000, 3000, 10_000];

interface Dialog {
    permission: string;
    firstApi: number;
    show(): Promise<unknown>;
    openSettings(): Promise<void>;
}

/** The accesses that Android asks for in a dialog of its own. */
export type Dialogs = Partial<Record<Access, Dialog>>;

export function createPermissions(
    native: NativeGrants,
    dialogs: Dialogs,
    clock: Timers,
    apiLevel: number,
): Permissions {
    const changes = changesOf(native);
    // Android 8 goes on denying drawing over apps for some seconds after it is granted.
    if (apiLevel < FIRST_API_WITH_PROMPT_GRANTS) {
        native.onChange(createLateLooks(clock, GRANT_LAGS_MS, changes.emit));
    }

    async function openPage(page: Access | SystemPage) {
        // Some makers leave pages out, but App info leads to most of what they hold.
        if (!(await native.openPage(page))) {
            await native.openPage('appInfo');
        }
    }

    async function answeredInDialog(access: Access, dialog: Dialog): Promise<boolean> {
        if (apiLevel < dialog.firstApi) {
            return false;
        }
        const refusedBefore = native.wasRefusedOnce(dialog.permission);
        await dialog.show();
        changes.emit();
        // A used-up dialog answers no without showing. Only then is this false before and after.
        const refused = refusedBefore || native.wasRefusedOnce(dialog.permission);
        return refused || native.isGranted(access);
    }

    return {
        read: () =>
            Object.fromEntries(
                ACCESSES.map((access) => [access, native.isGranted(access)]),
            ) as Grants,
        isBatteryRestricted() {
            const { exempt, backgroundRestricted } = native.battery();
            return backgroundRestricted || !exempt;
        },
        async request(access) {
            const dialog = dialogs[access];
            if (!dialog) {
                await openPage(access);
            } else if (!(await answeredInDialog(access, dialog))) {
                await dialog.openSettings();
            }
        },
        open(page) {
            // The battery list cannot lift a restriction that was set on the app's own page.
            const onOwnPage = page === 'battery' && native.battery().backgroundRestricted;
            return openPage(onOwnPage ? 'appInfo' : page);
        },
        onChange: changes.subscribe,
    };
}
