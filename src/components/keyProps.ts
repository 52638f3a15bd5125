import type { NativeSyntheticEvent } from 'react-native';

/** Props that run an action per key. Views take `onKeyDown`, though their typings leave it out. */
export const keyProps = (actions: Record<string, (() => void) | undefined>) => ({
    onKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
        const action = actions[event.nativeEvent.key];
        if (action) {
            event.preventDefault();
            action();
        }
    },
});
