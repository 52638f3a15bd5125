import { SILENT_FALLBACK_TEXT } from '@/config/messages';
import {
    btDevice,
    BUDS,
    CAR,
    HOME,
    LOUD,
    NIGHT,
    QUIET,
    RINGING,
    schedule,
    setUp,
    WORK,
} from './harness';

// A script is a list of "event" or "event → checks". In a check, m, r, n, a and c are the steps of
// media (of 15), ring, notification and alarm (of 7) and call (of 5). r0 is vibrate.
// The rules: Loud has media 90%, Quiet has media 10% and Ringing has ring 100%.

const APPS = { Loud: LOUD, Quiet: QUIET, Ringing: RINGING };
const OUTPUTS = { buds: BUDS, car: CAR, speaker: 'speaker', wired: 'wired' };
const STREAMS = { m: 'media', r: 'ring', n: 'notification', a: 'alarm', c: 'call' };

const EVENTS = {
    set: (user, stream, pct) => user.set(stream, parseInt(pct, 10)),
    keys: (user, stream, steps) => user.setSteps(stream, Number(steps)),
    open: (user, app) => user.open(APPS[app]),
    home: (user) => user.open(HOME),
    to: (user, output) => user.routeTo(OUTPUTS[output]),
    at: (user, day, time) => user.at(`${day} ${time}`),
    wait: (user, ms) => user.advance(Number(ms)),
    up: (user) => user.pressWidget('up'),
    down: (user) => user.pressWidget('down'),
    mute: (user, stream) => user.toggleMute(stream),
    unmute: (user, stream) => user.toggleMute(stream),
    pick: (user, id) => user.pick(id),
    edit: (user, id, stream, pct) => user.editProfile(id, { [stream]: parseInt(pct, 10) }),
    delete: (user, id) => user.inApp(({ profiles }) => profiles.remove(id)),
    boost: (user, pct) => user.inApp(({ boost }) => boost.set(Number(pct))),
    call: (user, state) => user.setCall(state === 'on'),
    service: (user, state) => user.setService(state === 'on'),
    kill: (user) => user.killApp(),
    reboot: (user) => user.reboot(),
};

/** Says what is so, in the words of the check. */
function observe(user, check) {
    const { steps, ringerMode, boostPct } = user.readAudio();
    const [subject] = check.split(' ');
    const facts = {
        shows: () => `shows ${user.shown('media').pct}`,
        profile: () => `profile ${user.stored('settings').activeProfileId ?? 'none'}`,
        override: () => `override ${user.state('settings').manualOverride}`,
        boost: () => `boost ${boostPct}`,
        silent: () => ringerMode,
        notice: () => (user.notice() === SILENT_FALLBACK_TEXT ? 'notice' : 'no notice'),
        r0: () => (ringerMode === 'silent' ? ringerMode : `r${steps.ring}`),
    };
    return facts[subject]?.() ?? `${check[0]}${steps[STREAMS[check[0]]]}`;
}

function play(script, records = {}, options = {}) {
    const user = setUp(records, options);
    const happened = script.split('; ').map((line) => {
        const [event, checks] = line.split(' → ');
        const [verb, ...words] = event.split(' ');
        EVENTS[verb](user, ...words);
        const seen = checks?.split(', ').map((check) => observe(user, check));
        return seen ? `${event} → ${seen.join(', ')}` : event;
    });
    return [...happened, ...user.read().crashes];
}

const during = (...schedules) => ({ schedules });
const carByHand = { btDevices: [btDevice(CAR, { autoApply: false })] };
const linked = { linkedRing: true };

// prettier-ignore
const SCENARIOS = [
    ['a rule applies and leaves', 'set media 30%; open Loud → m14, shows 90; home → m5, shows 30'],
    ['150 steps keep their position', 'keys media 45; up → m46; open Loud → m135; home → m46', {}, { maxSteps: { media: 150 } }],
    ['minimum steps', 'set media 8% → m1; set alarm 0% → a1; set call 0% → c1', {}, { maxSteps: { media: 7 } }],
    ['app to app', 'open Loud; open Quiet → m2; open Ringing → m5, r7; home → m5, r5'],
    ['a louder hand level ends with the visit', 'open Loud → override false; keys media 9 → m9, override true; home → m5, override false; open Loud → m14'],
    ['a quieter hand level is carried over', 'open Loud; set media 20%; open Quiet → m2; home → m3'],
    ['a quiet rule is not carried over', 'set media 80%; open Quiet → m2; home → m12'],
    ['a rule outranks a window', 'open Loud; at Tue 9:00 → m14, r0; home → m2; at Tue 17:00 → m5, r5, n5', during(WORK)],
    ['a rule rings through a window', 'at Tue 9:00; open Ringing → r7; home → r0; at Tue 17:00 → r5, n5', during(WORK)],
    ['a rule keeps a chosen vibrate', 'set ring 0%; open Ringing → r0; set ring 30% → r2; home → r2'],
    ['vibrate chosen in a visit outlasts it', 'at Tue 9:00; open Ringing; set ring 0%; home; open Ringing → r0', during(WORK)],
    ['Bluetooth memory', 'to buds; set media 40%; to speaker; set media 80% → m12; to buds → m6, shows 40'],
    ['Bluetooth outranks a rule', 'open Loud → m14; to buds → m5; home → m5; to speaker → m5'],
    ['without auto-apply a rule applies', 'to buds; open Loud → m5; to car → m14; home → m5', carByHand],
    ['without auto-apply nothing is restored', 'to buds; set media 80%; to car → m12; to buds → m12', carByHand],
    ['a new device takes no rule for its memory', 'to car; open Loud → m14; to buds → m5', carByHand],
    ['a new device takes no mute for its memory', 'to buds; mute; to car → m0; unmute → m5'],
    ['mute survives a reboot', 'mute → m0; reboot → m0; unmute → m5'],
    ['unmute takes the quieter', 'mute; open Loud → m0; unmute → m5; wait 60000 → m5'],
    ['mute follows the output', 'set media 100%; mute; to buds → m0; unmute → m5; to speaker → m15'],
    ['up ends mute', 'mute; up → m1; mute → m0; unmute → m1'],
    ['down keeps mute', 'mute; down → m0; unmute → m5'],
    ['a 0 from outside keeps mute', 'to buds; mute; keys media 1; keys media 0; wait 500; unmute → m5'],
    ['keys end mute', 'mute; keys media 3; open Loud → m14'],
    ['mute outlasts a window', 'at Tue 22:00 → m0, silent; mute; at Wed 6:00 → m0; unmute → m5', during(NIGHT)],
    ['the other mute icons', 'set alarm 40%; mute alarm → a1; unmute alarm → a3; set ring 10%; mute ring → r0; unmute ring → r1'],
    ['the picked profile returns', 'pick normal → m8; at Tue 9:00 → profile meeting, m2, r0; at Tue 17:00 → profile normal, m8, r5', during(WORK)],
    ['picking dismisses a window', 'at Tue 9:00; pick outdoor; kill; at Tue 9:01 → profile outdoor, m15; at Tue 17:00 → profile outdoor; at Wed 9:00 → profile meeting', during(WORK)],
    ['a dismissal ends with its window', 'at Tue 16:59; pick outdoor; wait 60000; at Tue 16:00 → profile meeting', during(WORK)],
    ['picking in a ruled app is heard at once', 'open Loud; pick meeting → m2; home → m2; open Loud → m14'],
    ['days name the start', 'at Fri 2:00 → profile none; at Sat 2:00 → profile silent, a5; at Sat 6:00 → profile none, r5', during({ ...NIGHT, days: 16 })],
    ['a resumed window takes a hand level', 'at Tue 12:00 → profile library, m3; set media 0%; at Tue 13:00 → profile meeting, m0; at Tue 17:00 → profile none, m0, r5', during(WORK, schedule('library', '12:00', '13:00'))],
    ['a new window applies afresh', 'at Tue 9:00; set media 0%; at Tue 17:00 → profile library, m3; at Tue 18:00 → m0', during(WORK, schedule('library', '17:00', '18:00'))],
    ['a hand-set alarm stays', 'at Tue 22:00; set alarm 100%; at Wed 6:00 → a7', during(NIGHT)],
    ['the shortest wins a tie', 'at Tue 9:00 → profile library; at Tue 10:00 → profile meeting', during(schedule('library', '9:00', '10:00'), WORK)],
    ['then the newest', 'at Tue 9:00 → profile library', during(WORK, schedule('library', '9:00', '17:00'))],
    ['clock jumps', 'at Sun 1:59 → profile none; at Sun 3:00 → profile library; at Sun 2:00 → profile none, m5', during(schedule('library', '2:30', '4:00'))],
    ['a window never raises headphones', 'to wired; at Tue 9:00 → m5, r7; to speaker → m15', during(schedule('outdoor', '9:00', '10:00'))],
    ['nor does a pick, though it may lower them', 'to wired; pick outdoor → m5; pick meeting → m2; to buds; pick silent → m5; to speaker → m0'],
    ['deleting the picked profile in a window', 'pick library; at Tue 9:00; delete library → profile meeting, m2; at Tue 17:00 → profile normal, m8', during(WORK)],
    ['deleting the profile in force', 'at Tue 12:00; delete library → profile normal, m8', during(schedule('library', '12:00', '13:00'))],
    ['editing the window in force', 'at Tue 9:00; set media 60%; edit meeting media 20% → m3; at Tue 17:00 → m5', during(WORK)],
    ['editing moves only what was edited', 'pick normal; set media 20%; edit normal ring 100% → m3, r7'],
    ['Silent without access', 'set ring 0% → r0; set ring 60% → r4; pick silent → r0, a5, notice', {}, { denied: ['dnd'] }],
    ['notification waits for the ringer', 'set ring 0%; set notification 30% → n0; set ring 60% → r4, n2'],
    ['equal by chance is not linked', 'set ring 0%; keys notification 7; set ring 100%; set notification 30% → r7, n2'],
    ['a 0 that Silent left is not Do Not Disturb', 'at Tue 22:00; to car → m0; call on; to buds → m5; reboot; to car; at Wed 6:00; to speaker → m5', { ...carByHand, ...during(NIGHT) }],
    ['linked sliders', 'set notification 30% → r2; open Ringing → r7; home → r2', {}, linked],
    ['linked, ring wins', 'edit library notification 100%; pick library → r1, n1', {}, linked],
    ['linked, to vibrate and back', 'mute notification → r0; unmute notification → r5', {}, linked],
    ['a call', 'boost 60 → boost 60; call on → boost 0; at Tue 9:00 → c3, r0; call off → c4, r0, boost 0', during(WORK)],
    ["the earpiece's media level is nobody's change", 'mute; call on; keys media 11; keys media 0; call off → m0; unmute → m5'],
    ['a media change that outlasts the call is', 'call on; keys media 11 → m11; call off; open Quiet; home → m11'],
    ['a mute made in a call outlasts it', 'call on; keys media 0; mute; call off; open Loud → m0'],
    ['the last waiting level counts', 'set ring 0%; set notification 70%; pick meeting; set notification 65%; set ring 60% → n5'],
    ['the master switch', 'at Tue 9:00; open Loud; service off → m5, r5, profile none', during(WORK)],
    ['a kill and a reboot', 'open Loud; kill → m14; home → m5; open Loud; reboot → m5'],
];

describe('scenarios', () => {
    for (const [name, script, records, options] of SCENARIOS) {
        test(name, () => expect(play(script, records, options)).toEqual(script.split('; ')));
    }
});
