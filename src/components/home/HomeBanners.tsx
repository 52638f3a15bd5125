import { AccessBanner } from '@/components/AccessBanner';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { lockOfferText } from '@/config/messages';
import { useNeededAccess } from '@/hooks/useNeededAccess';
import { useRuntime, useSelect } from '@/hooks/useRuntime';

export function HomeBanners() {
    const { guard, stores } = useRuntime();
    const stuckStream = useSelect('lockOffer', ({ stream }) => stream);
    const repaired = useSelect('format', (format) => format.repaired);
    const needed = useNeededAccess();
    return (
        <>
            {stuckStream && (
                <Banner icon="lock" title={lockOfferText(stuckStream)}>
                    <Button
                        compact
                        variant="outlined"
                        label="No thanks"
                        onPress={guard.declineOffer}
                    />
                    <Button compact label="Lock" onPress={guard.acceptOffer} />
                </Banner>
            )}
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
