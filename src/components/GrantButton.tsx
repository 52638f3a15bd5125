import { useAccessRequest } from '@/hooks/useAccessRequest';
import type { Access } from '@/types/access';
import { AccessDisclosure } from './AccessDisclosure';
import { ACCESS_TEXTS } from './accessTexts';
import { Button } from './Button';

export function GrantButton({ access }: { access: Access }) {
    const { request, disclosure } = useAccessRequest(access);
    return (
        <>
            <Button
                compact
                label="Grant"
                aria-label={`Grant ${ACCESS_TEXTS[access].name}`}
                onPress={request}
            />
            <AccessDisclosure {...disclosure} />
        </>
    );
}
