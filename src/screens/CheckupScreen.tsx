import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FindingList } from '@/components/checkup/FindingList';
import { examine } from '@/components/checkup/findings';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { formatCount } from '@/components/settings/settingTexts';
import { useCheckupFacts } from '@/hooks/useCheckupFacts';
import { useRuntime } from '@/hooks/useRuntime';
import { groupBy } from '@/utils/groupBy';

export default function CheckupScreen() {
    const { notices } = useRuntime();
    const { facts, recheck } = useCheckupFacts();
    const findings = groupBy(examine(facts), ({ verdict }) => verdict);
    const failed = findings.get('problem')?.length ?? 0;
    const passed = findings.get('fine')?.length ?? 0;

    const handleRecheck = () => {
        recheck();
        notices.show({ icon: 'check', text: 'Checked just now' });
    };

    return (
        <Screen title="Check-up">
            <Card flush aria-live="polite">
                <ListRow
                    strong
                    inverted
                    icon={failed > 0 ? 'alert-triangle' : 'check'}
                    title={
                        failed > 0
                            ? `${formatCount(failed, 'problem')} found`
                            : 'Everything is working'
                    }
                    description={`${formatCount(passed, 'check')} passed`}
                />
            </Card>
            <FindingList heading="Needs attention" findings={findings.get('problem')} />
            <FindingList heading="If Android won’t let you" findings={findings.get('hint')} />
            <FindingList heading="Recommended" findings={findings.get('advice')} />
            <FindingList heading="Not needed yet" findings={findings.get('unneeded')} />
            <FindingList heading="Working" findings={findings.get('fine')} />
            <Button
                variant="outlined"
                icon="refresh-cw"
                label="Check again"
                onPress={handleRecheck}
            />
        </Screen>
    );
}
