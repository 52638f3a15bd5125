import type { CodegenTypes } from 'react-native';
import type { Subscribe } from '@/types/events';

export interface Feed<Payload = void> {
    subscribe: Subscribe<Payload>;
    emit(payload: Payload): void;
}

export function createFeed<Payload = void>(): Feed<Payload> {
    const listeners = new Set<(payload: Payload) => void>();
    return {
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        emit: (payload) => [...listeners].forEach((listener) => listener(payload)),
    };
}

interface Observable<Payload> {
    observe(): void;
    readonly onChange: CodegenTypes.EventEmitter<Payload>;
}

/** Starts a native module's listening, which lasts as long as JavaScript does. Call it once. */
export function changesOf<Payload>(module: Observable<Payload>): Feed<Payload> {
    const feed = createFeed<Payload>();
    module.onChange(feed.emit);
    module.observe();
    return feed;
}
