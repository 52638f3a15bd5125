import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds back every way off a screen, Android's Back included, while it has unsaved changes. */
export function useLeaveGuard(hasChanges: boolean) {
    const navigation = useNavigation();
    const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
    const finished = useRef(false);

    usePreventRemove(hasChanges, ({ data: { action } }) =>
        finished.current ? navigation.dispatch(action) : setHeldBack(action),
    );

    return {
        asking: heldBack !== null,
        stay: () => setHeldBack(null),
        discard() {
            setHeldBack(null);
            if (heldBack) {
                navigation.dispatch(heldBack);
            }
        },
        /** Goes back without asking, after a save or a delete. */
        finish() {
            finished.current = true;
            navigation.goBack();
        },
    };
}

export type LeaveGuard = ReturnType<typeof useLeaveGuard>;
