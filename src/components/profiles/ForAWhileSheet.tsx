import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ServiceBanner } from '@/components/ServiceBanner';
import { Sheet } from '@/components/Sheet';
import { TIMED_PROFILE_MINUTES } from '@/config/ranges';
import { usePreference, useRuntime } from '@/hooks/useRuntime';
import type { Profile } from '@/types/records';
import { formatDuration } from '@/utils/timeTexts';

interface ForAWhileSheetProps {
    profile: Profile;
    onClose: () => void;
}

export function ForAWhileSheet({ profile, onClose }: ForAWhileSheetProps) {
    const { profiles } = useRuntime();
    const serviceEnabled = usePreference('serviceEnabled');
    return (
        <Sheet visible title={`${profile.name} for a while`} onClose={onClose}>
            <AppText tone="muted">Your levels come back when the time is up.</AppText>
            <ServiceBanner text="It is needed to switch back on time." />
            {TIMED_PROFILE_MINUTES.map((minutes) => (
                <Button
                    key={minutes}
                    variant="outlined"
                    label={formatDuration(minutes)}
                    disabled={!serviceEnabled}
                    onPress={() => {
                        profiles.pickFor(profile.id, minutes);
                        onClose();
                    }}
                />
            ))}
        </Sheet>
    );
}
