import type { AudioControl, WriteResult } from '@/native/AudioControl';
import { SILENT } from '@/types/levels';
import type { Write } from './model';

/** The only caller of `setSteps` and `setRingerMode`. */
export function writeToPhone(audio: AudioControl, write: Write): WriteResult {
    const { stream, steps, from, output } = write;
    if (stream === 'ring' && steps <= 0) {
        return audio.setRingerMode(steps === SILENT ? 'silent' : 'vibrate');
    }
    const result = audio.setSteps(stream, steps, output);
    // On most phones a ring level turns the ringer back on by itself.
    const ringerStillOff =
        stream === 'ring' && from <= 0 && result === 'sent' && audio.getSteps(stream).current === 0;
    return ringerStillOff ? audio.setRingerMode('normal') : result;
}
