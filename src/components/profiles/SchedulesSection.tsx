import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { AccessBanner } from '@/components/AccessBanner';
import { Button } from '@/components/Button';
import { SectionHeading } from '@/components/SectionHeading';
import { ServiceBanner } from '@/components/ServiceBanner';
import type { ProfileDraft } from '@/services/profileDraft';
import { ScheduleCard } from './ScheduleCard';

const WORKING_HOURS = { startMin: 9 * 60, endMin: 17 * 60, days: 0b0011111, enabled: true };

export function SchedulesSection({ form }: { form: UseFormReturn<ProfileDraft> }) {
    const { fields, append, remove } = useFieldArray({ control: form.control, name: 'schedules' });
    return (
        <>
            <SectionHeading
                title="Schedules"
                description="Switch to this profile at set times, and back afterwards."
            />
            {fields.map(({ id }, index) => (
                <ScheduleCard key={id} form={form} index={index} onDelete={() => remove(index)} />
            ))}
            <Button
                variant="outlined"
                icon="plus"
                label="Add schedule"
                onPress={() => append(WORKING_HOURS, { shouldFocus: false })}
            />
            {fields.length > 0 && (
                <>
                    <ServiceBanner text="Schedules run only while it is on." />
                    <AccessBanner access="exactAlarm" />
                </>
            )}
        </>
    );
}
