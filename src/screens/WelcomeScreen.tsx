import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppNotice } from '@/components/AppNotice';
import { GrantList } from '@/components/onboarding/GrantList';
import { LAST_TOUR_PAGE, Tour, type TourHandle } from '@/components/onboarding/Tour';
import { WelcomeFooter } from '@/components/onboarding/WelcomeFooter';
import { Page, pageColumn } from '@/components/Page';
import { RestrictedSettingsHelp } from '@/components/RestrictedSettingsHelp';
import { useLandscape } from '@/hooks/useLandscape';
import { SIZE, SPACE } from '@/theme';

export default function WelcomeScreen() {
    const { width, fontScale } = useWindowDimensions();
    const sideBySide = useLandscape() && width / fontScale >= SIZE.page;
    const pager = useRef<TourHandle>(null);
    const [page, setPage] = useState(0);

    const tour = <Tour ref={pager} page={page} onPageChange={setPage} />;
    const handleNext = () => pager.current?.turnTo(page + 1);
    return (
        <Page>
            <View style={styles.columns}>
                {sideBySide && <View style={styles.aside}>{tour}</View>}
                <View style={styles.main}>
                    <ScrollView contentContainerStyle={styles.content}>
                        {!sideBySide && tour}
                        <View style={[pageColumn, sideBySide && styles.atTop]}>
                            <GrantList />
                            <RestrictedSettingsHelp />
                        </View>
                    </ScrollView>
                    <AppNotice />
                    <WelcomeFooter onNext={page < LAST_TOUR_PAGE ? handleNext : undefined} />
                </View>
            </View>
        </Page>
    );
}

const styles = StyleSheet.create({
    columns: { flex: 1, flexDirection: 'row' },
    aside: { width: '44%' },
    main: { flex: 1 },
    atTop: { paddingTop: SPACE.sm },
    content: { flexGrow: 1, justifyContent: 'center' },
});
