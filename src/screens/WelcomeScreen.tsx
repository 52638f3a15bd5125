import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GrantList } from '@/components/onboarding/GrantList';
import { LAST_TOUR_PAGE, Tour, type TourHandle } from '@/components/onboarding/Tour';
import { WelcomeFooter } from '@/components/onboarding/WelcomeFooter';
import { Page, pageColumn } from '@/components/Page';
import { RestrictedSettingsHelp } from '@/components/RestrictedSettingsHelp';
import { useLandscape } from '@/hooks/useLandscape';

export default function WelcomeScreen() {
    const landscape = useLandscape();
    const tour = useRef<TourHandle>(null);
    const [page, setPage] = useState(0);
    return (
        <Page>
            <ScrollView contentContainerStyle={[styles.grow, landscape && styles.sideBySide]}>
                <View style={landscape ? styles.tourBeside : styles.grow}>
                    <Tour ref={tour} page={page} onPageChange={setPage} />
                </View>
                <View style={[pageColumn, landscape && styles.listBeside]}>
                    <GrantList />
                    <RestrictedSettingsHelp />
                </View>
            </ScrollView>
            <WelcomeFooter
                onNext={page < LAST_TOUR_PAGE ? () => tour.current?.turnTo(page + 1) : undefined}
            />
        </Page>
    );
}

const styles = StyleSheet.create({
    grow: { flexGrow: 1 },
    sideBySide: { flexDirection: 'row' },
    tourBeside: { width: '44%' },
    listBeside: { width: '56%' },
});
