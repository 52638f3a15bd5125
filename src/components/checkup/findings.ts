import { ACCESS_TEXTS } from '@/components/accessTexts';
import type { IconName } from '@/components/Icon';
import { ACCESSES, type Access, type Grants, type SystemPage } from '@/types/access';

const ANDROID_13 = 33;
const ANDROID_15 = 35;
const ANDROID_17 = 37;

export interface Facts {
    grants: Grants;
    serviceEnabled: boolean;
    serviceRunning: boolean;
    batteryRestricted: boolean;
    lastWriteIgnored: boolean;
    fixedVolume: boolean;
    lowRam: boolean;
    apiLevel: number;
}

export type Remedy = { grant: Access } | { open: SystemPage } | 'turnOn' | 'restart' | 'addWidget';

export interface Finding {
    /** A hint is a likely reason for a problem, which Android gives no way to test. */
    verdict: 'problem' | 'hint' | 'fine';
    icon: IconName;
    title: string;
    text: string;
    remedy?: Remedy;
}

type Problem = Pick<Finding, 'text' | 'remedy'>;

const check = (icon: IconName, title: string, text: string, problem: Problem | false): Finding => ({
    verdict: problem ? 'problem' : 'fine',
    icon,
    title,
    text,
    ...problem,
});

function serviceProblem({ serviceEnabled, serviceRunning }: Facts): Problem | false {
    const loss = 'the button, schedules, rules and locks do nothing.';
    if (!serviceEnabled) {
        return { text: `It is off, so ${loss}`, remedy: 'turnOn' };
    }
    return !serviceRunning && { text: `Android has stopped it, so ${loss}`, remedy: 'restart' };
}

function volumeProblem({ fixedVolume, lastWriteIgnored }: Facts): Problem | false {
    const text = fixedVolume
        ? 'This device has a fixed volume, which no app can change. Use the controls of the speaker or screen that it plays through.'
        : 'The phone ignored the last volume change. A sound mode or another volume app may be holding the level. This clears once a change works.';
    return (fixedVolume || lastWriteIgnored) && { text, remedy: { open: 'sound' } };
}

function checkAccess(access: Access, granted: boolean) {
    const { icon, name, purpose, without } = ACCESS_TEXTS[access];
    const problem = { text: `Not allowed. ${without}`, remedy: { grant: access } };
    return check(icon, name, purpose, !granted && problem);
}

function hintsFor({ grants, lowRam, apiLevel }: Facts): Finding[] {
    const hints: Omit<Finding, 'verdict'>[] = [];
    if (lowRam && !grants.overlay) {
        hints.push({
            icon: 'cpu',
            title: 'Low-memory phone',
            text: 'Drawing over other apps may not be available on this phone. The widget and the notification’s buttons work without it.',
            remedy: 'addWidget',
        });
    }
    if (
        (!grants.accessibility && apiLevel >= ANDROID_13) ||
        (!grants.overlay && apiLevel >= ANDROID_15)
    ) {
        hints.push({
            icon: 'unlock',
            title: 'Installed from a file?',
            text: 'Android may grey out the switch. Try it once, then open App info, tap the three dots at the top and choose “Allow restricted settings”.',
            remedy: { open: 'appInfo' },
        });
    }
    if (!grants.accessibility && apiLevel >= ANDROID_17) {
        hints.push({
            icon: 'shield',
            title: 'Using Advanced Protection?',
            text: 'It can block the accessibility service. Per-app rules then stay paused, and everything else works.',
        });
    }
    return hints.map((hint) => ({ ...hint, verdict: 'hint' }));
}

/** Everything that the app depends on, the most basic first. */
export const examine = (facts: Facts): Finding[] => [
    check('power', 'Service', 'It is running.', serviceProblem(facts)),
    check(
        'volume-2',
        'Volume changes',
        'No sign of the phone ignoring them.',
        volumeProblem(facts),
    ),
    check(
        'battery',
        'Battery',
        'Thumbwheel is not restricted.',
        facts.batteryRestricted && {
            text: 'Battery saving may stop the service and take the button away. Set Thumbwheel to Unrestricted, or Not optimised.',
            remedy: { open: 'battery' },
        },
    ),
    ...ACCESSES.map((access) => checkAccess(access, facts.grants[access])),
    ...hintsFor(facts),
];
