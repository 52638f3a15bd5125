export type SurfaceId = 'button' | 'panel' | 'edgeLeft' | 'edgeRight' | 'indicator' | 'notice';

/** In dp from the screen's top left corner, which lies under the status bar. */
export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

export interface Frame extends Point, Size {}

export interface ScreenMetrics extends Size {
    /** What the system bars and the cutout cover. */
    insets: { top: number; right: number; bottom: number; left: number };
}
