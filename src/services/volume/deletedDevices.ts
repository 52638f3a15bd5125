import { UNNAMED_BLUETOOTH, type OutputId } from '@/types/audio';
import type { BySlot } from '@/types/levels';
import { findDevice } from '@/utils/lookup';
import { hasAddress } from '@/utils/outputs';
import type { Turn } from './model';
import { outputOf, put, slotOf } from './slots';

const LEVEL_RECORDS = ['own', 'seen', 'sent'] as const;

/** Takes every address that is no longer listed out of the ledger, but for the output in use. */
export function forgetDeletedDevices({ ledger, devices, phone }: Turn) {
    const isDeleted = (output: OutputId | null): output is OutputId =>
        output !== null &&
        output !== phone.output &&
        hasAddress(output) &&
        !findDevice(devices, output);
    const cleared = <Value>(record: BySlot<Value>) =>
        Object.keys(record)
            .filter((slot) => isDeleted(outputOf(slot)))
            .reduce((rest, slot) => put(rest, slot, undefined), record);

    // The next device will be found at this one's level, and must know whether a rule left it.
    if (isDeleted(ledger.lastBluetooth)) {
        const last = slotOf('media', ledger.lastBluetooth);
        const unnamed = slotOf('media', UNNAMED_BLUETOOTH);
        for (const record of LEVEL_RECORDS) {
            ledger[record] = put(ledger[record], unnamed, ledger[record][last]);
        }
        ledger.lastBluetooth = UNNAMED_BLUETOOTH;
    }
    for (const record of LEVEL_RECORDS) {
        ledger[record] = cleared(ledger[record]);
    }
    ledger.causes = cleared(ledger.causes);
    ledger.visit &&= { ...ledger.visit, hand: cleared(ledger.visit.hand) };
    ledger.windowHands = ledger.windowHands.map((held) => ({ ...held, hand: cleared(held.hand) }));
    if (isDeleted(ledger.mutedOn)) {
        ledger.mutedOn = null;
    }
}
