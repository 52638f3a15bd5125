import { AccessBanner } from '@/components/AccessBanner';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LockOfferBanner } from '@/components/guard/LockOfferBanner';
import { useNeededAccess } from '@/hooks/useNeededAccess';
import { useRuntime, useSelect } from '@/hooks/useRuntime';

export function HomeBanners() {
    const { stores } = useRuntime();
    const repaired = useSelect('format', (format) => format.repaired);
    const needed = useNeededAccess();
    return (
        <>
            <LockOfferBanner />
            {repaired && (
                <Banner
                    icon="tool"
                    title="Some data was repaired"
                    text="What could not be read was reset. Check your profiles and rules."
                >
                    <Button
                        compact
                        variant="outlined"
                        label="Got it"
                        onPress={() => stores.format.setState({ repaired: false })}
                    />
                </Banner>
            )}
            {needed.map((access) => (
                <AccessBanner key={access} access={access} />
            ))}
        </>
    );
}
