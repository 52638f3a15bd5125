import type { ReactElement } from 'react';

export interface AdSlot {
    /** Rejects when there is no ad. It may also never settle. */
    load(): Promise<void>;
    /** The loaded banner. */
    show(): ReactElement;
}
