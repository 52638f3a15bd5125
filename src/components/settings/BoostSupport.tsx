import { Banner } from '@/components/Banner';
import { BOOST_UNSUPPORTED_TEXT } from '@/config/messages';
import { useRuntime, useSelect } from '@/hooks/useRuntime';

export function BoostSupport() {
    const { maker, model, androidVersion } = useRuntime().device.info;
    const unsupported = useSelect('boost', (boost) => boost.unsupported);
    const phone = `${maker} ${model}, Android ${androidVersion}`;
    return unsupported ? (
        <Banner
            icon="zap-off"
            tone="danger"
            title={BOOST_UNSUPPORTED_TEXT}
            text={`This phone (${phone}) refused the audio effect.`}
        />
    ) : (
        <Banner
            icon="smartphone"
            tone="muted"
            title={phone}
            text="Boost depends on the phone and the player. Sound that is already loud gains little, and casting may bypass it."
        />
    );
}
