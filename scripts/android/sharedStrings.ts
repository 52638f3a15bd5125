import { OWN_PACKAGE } from '@/config/identity';
import { SERVICE_ACTIONS } from '@/native/ForegroundService';
import type { NotificationId } from '@/native/Notifications';
import { ACCESSES, type SystemPage } from '@/types/access';
import { type MediaKey, RINGER_MODES, STREAMS } from '@/types/audio';
import { captures, type Files, notIn, textOf } from './project';

/** A union's members, which the compiler holds to be all of them. */
const membersOf = <Member extends string>(members: Record<Member, true>) => Object.keys(members);

// Libraries open the pages of the other two.
const PAGED_ACCESSES = notIn(ACCESSES, ['bluetooth', 'notifications']);

const ENUM_ENTRY = /^ {4}[A-Z_]+\("(\w+)"/gm;
const WHEN_BRANCH = /"(\w+)" ->/g;

export function checkSharedStrings(files: Files): string[] {
    const found = (file: string, pattern: RegExp) => captures(textOf(files, file), pattern);

    const compare = (kind: string, inTypeScript: readonly string[], onAndroid: string[]) => [
        ...notIn(inTypeScript, onAndroid).map((name) => `Android lacks the ${kind} "${name}"`),
        ...notIn(onAndroid, inTypeScript).map((name) => `TypeScript lacks the ${kind} "${name}"`),
    ];

    return [
        compare('action', SERVICE_ACTIONS, found('/ServiceAction.kt', ENUM_ENTRY)),
        compare(
            'root',
            found('index.js', /registerComponent\('(\w+)'/g),
            found('.kt', /_ROOT = "(\w+)"/g),
        ),
        compare(
            'notification',
            membersOf<NotificationId>({ controls: true, dimmer: true }),
            found('/ShadeEntry.kt', ENUM_ENTRY),
        ),
        compare('stream', STREAMS, found('.kt', /"(\w+)" to AudioManager\.STREAM_/g)),
        compare('ringer mode', RINGER_MODES, found('.kt', /"(\w+)" to AudioManager\.RINGER_/g)),
        compare(
            'media key',
            membersOf<MediaKey>({ prev: true, playpause: true, next: true }),
            found('.kt', /"(\w+)" to KeyEvent\./g),
        ),
        compare('access', ACCESSES, found('/Accesses.kt', WHEN_BRANCH)),
        compare(
            'settings page',
            [
                ...PAGED_ACCESSES,
                ...membersOf<SystemPage>({ appInfo: true, battery: true, sound: true }),
            ],
            found('/SettingsPages.kt', WHEN_BRANCH),
        ),
        compare(
            'package',
            [OWN_PACKAGE],
            found('.gradle', /(?:applicationId|namespace) = "(.+)"/g),
        ),
    ].flat();
}
