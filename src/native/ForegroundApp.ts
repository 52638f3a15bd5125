import type { Subscribe } from '@/types/events';

/**
 * Reports every window that comes forward: keyboards, the shade, dialogs and our overlays too.
 * It goes quiet while the accessibility service is off.
 */
export interface ForegroundApp {
    /** The last package reported in this process, which may predate the runtime. */
    latest(): string | null;
    onChange: Subscribe<{ packageName: string }>;
}
