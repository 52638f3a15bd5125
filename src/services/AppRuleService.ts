import { RULE_STREAMS, type AppRule } from '@/types/records';
import { replaceOrAdd, withMember, without } from '@/utils/lists';
import { findRule } from '@/utils/lookup';
import type { ServiceContext } from './ServiceContext';

export interface RuleDraft extends Omit<AppRule, 'updatedAt'> {
    /** Keep the button and the edge strips off this app. */
    hideOverlays: boolean;
}

export const changesSomething = (draft: Omit<RuleDraft, 'packageName' | 'label'>) =>
    draft.hideOverlays || RULE_STREAMS.some((stream) => draft[stream] !== null);

export function createAppRuleService({ device, stores }: ServiceContext) {
    const setHidden = (packageName: string, hidden: boolean) =>
        stores.settings.setState(({ hiddenInApps }) => ({
            hiddenInApps: withMember(hiddenInApps, packageName, hidden),
        }));

    return {
        save({ hideOverlays, ...fields }: RuleDraft) {
            const rule = { ...fields, updatedAt: new Date(device.clock.now()).toISOString() };
            stores.appRules.setState(({ items }) => ({
                items: replaceOrAdd(items, findRule(items, rule.packageName), rule),
            }));
            setHidden(rule.packageName, hideOverlays);
        },
        remove(packageName: string) {
            setHidden(packageName, false);
            stores.appRules.setState(({ items }) => ({
                items: without(items, findRule(items, packageName)),
            }));
        },
    };
}
