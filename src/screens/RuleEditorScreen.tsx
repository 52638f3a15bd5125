import { valibotResolver } from '@hookform/resolvers/valibot';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { AccessBanner } from '@/components/AccessBanner';
import { Card } from '@/components/Card';
import { EditorScreen } from '@/components/EditorScreen';
import { RuleLevelCard } from '@/components/rules/RuleLevelCard';
import { RuleSubject } from '@/components/rules/RuleSubject';
import { ServiceBanner } from '@/components/ServiceBanner';
import { SwitchRow } from '@/components/SwitchRow';
import { LINKED_RING_TEXT } from '@/config/editors';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRuntime, useSelect } from '@/hooks/useRuntime';
import { ruleFieldsSchema, type RuleFields } from '@/services/ruleDraft';
import type { Routes } from '@/types/routes';
import { findRule } from '@/utils/lookup';

const resolver = valibotResolver(ruleFieldsSchema);

export default function RuleEditorScreen({ route }: NativeStackScreenProps<Routes, 'RuleEditor'>) {
    const { packageName, label } = route.params;
    const { appRules, stores } = useRuntime();
    const ringLinked = useSelect('ledger', (ledger) => ledger.ringLinked);
    const [rule] = useState(() => findRule(stores.appRules.getState().items, packageName));
    const { control, formState, handleSubmit } = useForm<RuleFields>({
        resolver,
        defaultValues: {
            media: rule?.media ?? null,
            ring: rule?.ring ?? null,
            notification: rule?.notification ?? null,
            hideOverlays: stores.settings.getState().hiddenInApps.includes(packageName),
        },
    });
    const guard = useLeaveGuard(formState.isDirty);

    const handleSave = handleSubmit((fields) => {
        appRules.save({ packageName, label, ...fields });
        guard.finish();
    });
    const deletion = rule && {
        title: `Delete the rule for ${label}?`,
        message: 'Opening this app will no longer change anything.',
        onConfirm() {
            appRules.remove(packageName);
            guard.finish();
        },
    };

    return (
        <EditorScreen
            title={rule ? 'Edit rule' : 'New rule'}
            guard={guard}
            error={formState.errors.media?.message}
            onSave={handleSave}
            deletion={deletion}
        >
            <RuleSubject app={route.params} />
            <ServiceBanner text="Rules apply only while it is on." />
            <AccessBanner access="accessibility" />
            <RuleLevelCard
                control={control}
                stream="media"
                note="A Bluetooth device with auto-apply outranks this level."
            />
            <RuleLevelCard
                control={control}
                stream="ring"
                note="This level outranks a scheduled profile’s. It never undoes a vibrate or silent that you chose."
            />
            <RuleLevelCard
                control={control}
                stream="notification"
                note={ringLinked ? LINKED_RING_TEXT : undefined}
            />
            <Card flush>
                <Controller
                    control={control}
                    name="hideOverlays"
                    rules={{ deps: 'media' }}
                    render={({ field }) => (
                        <SwitchRow
                            label="Hide the button and strips"
                            description="While this app is open"
                            value={field.value}
                            onChange={field.onChange}
                        />
                    )}
                />
            </Card>
        </EditorScreen>
    );
}
