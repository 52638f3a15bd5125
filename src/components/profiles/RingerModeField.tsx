import { useController, type Control } from 'react-hook-form';
import { AccessBanner } from '@/components/AccessBanner';
import { Choices, type Choice } from '@/components/Choices';
import { Note } from '@/components/Note';
import type { ProfileDraft } from '@/services/profileDraft';
import type { RingerMode } from '@/types/audio';

const MODES: Choice<RingerMode>[] = [
    { value: 'vibrate', label: 'Vibrate' },
    { value: 'silent', label: 'Silent' },
];

export function RingerModeField({ control }: { control: Control<ProfileDraft> }) {
    const { field } = useController({ control, name: 'ringerMode' });
    return (
        <>
            <Choices
                label="Ringer at 0%"
                options={MODES}
                value={field.value}
                onChange={field.onChange}
            />
            {field.value === 'silent' && (
                <>
                    <Note text="On some phones, Silent also turns on Do Not Disturb." />
                    <AccessBanner access="dnd" />
                </>
            )}
        </>
    );
}
