import { ACCESS_TEXTS } from '@/components/accessTexts';
import type { IconName } from '@/components/Icon';
import { mayBeRestricted } from '@/components/restrictedSettings';
import { ACCESSES, type Access, type Grants } from '@/types/access';

const ANDROID_17 = 37;

export interface Facts {
    grants: Grants;
    /** What the features in use call for. */
    needed: Access[];
    serviceEnabled: boolean;
    serviceRunning: boolean;
    batteryRestricted: boolean;
    lastWriteIgnored: boolean;
    fixedVolume: boolean;
    lowRam: boolean;
    apiLevel: number;
}

export type Remedy =
    | { grant: Access }
    | { open: 'battery' | 'sound' }
    | 'turnOn'
    | 'restart'
    | 'addWidget'
    | 'unrestrict';

export interface Finding {
    /** A hint is a likely reason for a problem, which Android gives no way to test. */
    verdict: 'problem' | 'hint' | 'advice' | 'unneeded' | 'fine';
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

function checkBattery({ batteryRestricted }: Facts): Finding {
    const exempt = check('battery', 'Battery', 'Thumbwheel is not restricted.', false);
    // Android optimises every app at first, and on many phones that does no harm.
    const text =
        'Some phones stop the service to save battery. To keep the button, set Thumbwheel to Unrestricted or Not optimised.';
    return batteryRestricted
        ? { ...exempt, verdict: 'advice', text, remedy: { open: 'battery' } }
        : exempt;
}

function checkAccess(access: Access, { grants, needed }: Facts): Finding {
    const { icon, name, purpose, without } = ACCESS_TEXTS[access];
    const remedy = { grant: access };
    if (!grants[access] && !needed.includes(access)) {
        return { verdict: 'unneeded', icon, title: name, text: purpose, remedy };
    }
    return check(
        icon,
        name,
        purpose,
        !grants[access] && { text: `Not allowed. ${without}`, remedy },
    );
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
    if (mayBeRestricted(grants, apiLevel)) {
        hints.push({
            icon: 'unlock',
            title: 'Installed from a file?',
            text: 'Android may grey out the switch until you choose “Allow restricted settings” in App info.',
            remedy: 'unrestrict',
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
    checkBattery(facts),
    ...ACCESSES.map((access) => checkAccess(access, facts)),
    ...hintsFor(facts),
];
