import { useSelect } from '@/hooks/useRuntime';
import type { Access } from '@/types/access';
import { ACCESS_TEXTS } from './accessTexts';
import { Banner } from './Banner';
import { GrantButton } from './GrantButton';

/** Shows only while the access is missing. */
export function AccessBanner({ access }: { access: Access }) {
    const granted = useSelect('access', (grants) => grants[access]);
    if (granted) {
        return null;
    }
    const { icon, name, without } = ACCESS_TEXTS[access];
    return (
        <Banner icon={icon} title={name} text={without}>
            <GrantButton access={access} />
        </Banner>
    );
}
