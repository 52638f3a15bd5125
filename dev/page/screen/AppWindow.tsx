import { memo, useLayoutEffect } from 'react';
import App from '../../../App';
import { isAppInFront } from '../../phone/visibility';
import { usePhone, usePhoneValue } from '../usePhone';

const StableApp = memo(App);

/** React Native's modals are children of the body here, yet they belong to the app's window. */
function useModalsFollow(inFront: boolean, usable: boolean) {
    useLayoutEffect(() => {
        function follow() {
            for (const modal of document.querySelectorAll<HTMLElement>('body > div:not([id])')) {
                modal.inert = !usable;
                modal.classList.add('app-modal');
                modal.classList.toggle('unseen', !inFront);
            }
        }
        const observer = new MutationObserver(follow);
        observer.observe(document.body, { childList: true });
        follow();
        return () => observer.disconnect();
    }, [inFront, usable]);
}

export function AppWindow({ covered }: { covered: boolean }) {
    const phone = usePhone();
    const { runtime, identity, inFront } = usePhoneValue(({ state, process }) => ({
        runtime: process?.activityStarts ? phone.app() : null,
        identity: `${process?.pid}.${process?.activityStarts}`,
        inFront: isAppInFront(state),
    }));
    const usable = inFront && !covered;
    useModalsFollow(inFront, usable);

    return (
        <div
            className={inFront ? 'app-window' : 'app-window unseen'}
            inert={!usable}
            data-testid="app"
        >
            {runtime && <StableApp key={identity} runtime={runtime} />}
        </div>
    );
}
