import { Fragment } from 'react';
import { Card, Divider } from '@/components/Card';
import { HeadphoneLimit } from '@/components/guard/HeadphoneLimit';
import { LockOfferBanner } from '@/components/guard/LockOfferBanner';
import { LockRow } from '@/components/guard/LockRow';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { ServiceBanner } from '@/components/ServiceBanner';
import { STREAMS } from '@/types/audio';

export default function GuardScreen() {
    return (
        <Screen title="Volume guard">
            <ServiceBanner text="Locks are paused, and volume keys or other apps may pass the headphone limit." />
            <LockOfferBanner />
            <SectionHeading
                title="Locks"
                description="A lock undoes what a stuck button or another app does. Thumbwheel’s own controls, profiles and rules still work."
            />
            <Card flush>
                {STREAMS.map((stream, index) => (
                    <Fragment key={stream}>
                        {index > 0 && <Divider />}
                        <LockRow stream={stream} />
                    </Fragment>
                ))}
            </Card>
            <SectionHeading title="Hearing" />
            <HeadphoneLimit />
        </Screen>
    );
}
