import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { lockOfferText } from '@/config/messages';
import { useRuntime, useSelect } from '@/hooks/useRuntime';

/** Shows once a volume key seems stuck, until the user answers. */
export function LockOfferBanner() {
    const { guard } = useRuntime();
    const stream = useSelect('lockOffer', (offer) => offer.stream);
    if (!stream) {
        return null;
    }
    return (
        <Banner icon="lock" title={lockOfferText(stream)}>
            <Button compact variant="outlined" label="No thanks" onPress={guard.declineOffer} />
            <Button compact label="Lock" onPress={guard.acceptOffer} />
        </Banner>
    );
}
