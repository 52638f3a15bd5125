import { AdArea } from '@/components/home/AdArea';
import { FeatureGrid } from '@/components/home/FeatureGrid';
import { HomeBanners } from '@/components/home/HomeBanners';
import { MasterCard } from '@/components/home/MasterCard';
import { ShortcutOffers } from '@/components/home/ShortcutOffers';
import { ToolList } from '@/components/home/ToolList';
import { Screen } from '@/components/Screen';
import { useProfileStatus } from '@/hooks/useProfileStatus';

export default function HomeScreen() {
    const { inForce, upNext } = useProfileStatus();
    const now = inForce ? `Profile: ${inForce}` : 'No profile active';
    return (
        <Screen
            root
            title="Thumbwheel"
            subtitle={upNext ? `${now}\nNext: ${upNext}` : now}
            bottomBar={<AdArea />}
        >
            <MasterCard />
            <HomeBanners />
            <FeatureGrid />
            <ToolList />
            <ShortcutOffers />
        </Screen>
    );
}
