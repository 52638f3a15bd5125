import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EditorScreen } from '@/components/EditorScreen';
import { ProfileLevelCard } from '@/components/profiles/ProfileLevelCard';
import { SchedulesSection } from '@/components/profiles/SchedulesSection';
import { SectionHeading } from '@/components/SectionHeading';
import { TextField } from '@/components/TextField';
import { useAccessRequest } from '@/hooks/useAccessRequest';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useRuntime } from '@/hooks/useRuntime';
import { STREAMS } from '@/types/audio';
import type { Profile } from '@/types/records';
import type { Routes } from '@/types/routes';

export default function ProfileEditorScreen({
    route,
}: NativeStackScreenProps<Routes, 'ProfileEditor'>) {
    const { profiles, stores } = useRuntime();
    const { profile, form } = useProfileForm(route.params.profileId);
    const { isDirty, isSubmitted, errors } = form.formState;
    const guard = useLeaveGuard(isDirty);
    const exactAlarm = useAccessRequest('exactAlarm');
    const [askingForAlarms, setAskingForAlarms] = useState(false);
    const atFault = errors.name ? 'name' : errors.schedules && 'schedules';

    const checkName = () => form.trigger('name');
    const hasSchedule = () => stores.schedules.getState().items.some(({ enabled }) => enabled);

    const handleSave = form.handleSubmit((draft) => {
        const hadSchedule = hasSchedule();
        profiles.save(profile?.id, draft);
        if (!hadSchedule && hasSchedule() && !exactAlarm.granted) {
            setAskingForAlarms(true);
        } else {
            guard.finish();
        }
    });

    const deletionOf = ({ id, name }: Profile) => ({
        title: `Delete ${name}?`,
        message: 'Its schedules are deleted too. If it is active, Normal takes over.',
        onConfirm() {
            profiles.remove(id);
            guard.finish();
        },
    });

    return (
        <EditorScreen
            title={profile ? 'Edit profile' : 'New profile'}
            guard={guard}
            error={isSubmitted && atFault ? `Not saved. Check the ${atFault}.` : undefined}
            onSave={handleSave}
            deletion={profile && !profile.builtIn ? deletionOf(profile) : undefined}
        >
            <Controller
                control={form.control}
                name="name"
                render={({ field, fieldState }) => (
                    <TextField
                        ref={field.ref}
                        label="Name"
                        placeholder="Gym, night, driving…"
                        autoComplete="off"
                        returnKeyType="done"
                        value={field.value}
                        error={fieldState.error?.message}
                        onChangeText={(name) => {
                            field.onChange(name);
                            if (fieldState.invalid) {
                                checkName();
                            }
                        }}
                        onSubmitEditing={checkName}
                        onBlur={field.onBlur}
                    />
                )}
            />
            <SectionHeading
                title="Levels"
                description="On headphones, a profile never raises media."
            />
            {STREAMS.map((stream) => (
                <ProfileLevelCard key={stream} control={form.control} stream={stream} />
            ))}
            <SchedulesSection form={form} />
            <ConfirmDialog
                visible={askingForAlarms}
                title="Start schedules on time?"
                message="Your schedule is saved. Allow alarms and reminders, or schedules may be late while the phone is asleep."
                confirmLabel="Allow"
                cancelLabel="Not now"
                onConfirm={() => {
                    guard.finish();
                    exactAlarm.request();
                }}
                onCancel={guard.finish}
            />
        </EditorScreen>
    );
}
