import type { Subscribe } from '@/types/events';

export interface ScreenReading {
    on: boolean;
    /** Our own screens are showing. `AppState` cannot tell: an overlay in use makes it active. */
    appInFront: boolean;
    screenReader: boolean;
}

export interface ScreenState {
    read(): ScreenReading;
    onChange: Subscribe;
}
