/*
 * The screen must not form a stacking context: the app's modals lie outside it, and have to come
 * between its layers. Bottom to top: apps, modals 1, overlays 2, the system 3, the backlight 4.
 */
.screen {
    position: absolute;
    top: var(--screen-y);
    left: var(--screen-x);
    width: var(--screen-width);
    height: var(--screen-height);
    overflow: clip;
    background: var(--ground);
    user-select: none;
}

.desk .screen {
    border-radius: 28px;
    box-shadow: 0 0 0 10px var(--bezel);
}

.app-window,
.dimmer {
    position: absolute;
    inset: var(--inset-top) var(--inset-right) var(--inset-bottom) var(--inset-left);
}

.app-window,
.overlay-window {
    display: flex;
    flex-direction: column;
    contain: strict;
}

.app-modal {
    position: fixed;
    z-index: 1;
    top: calc(var(--screen-y) + var(--inset-top));
    left: calc(var(--screen-x) + var(--inset-left));
    width: calc(var(--screen-width) - var(--inset-left) - var(--inset-right));
    height: calc(var(--screen-height) - var(--inset-top) - var(--inset-bottom));
    contain: strict;
    user-select: none;
}

.app-modal:empty {
    display: none;
}

.dimmer {
    z-index: 2;
    background: #000;
    pointer-events: none;
    will-change: opacity;
}

.overlay-window {
    position: absolute;
    z-index: 2;
}

/* Keeps its layout, as a hidden Android window does. Reanimated sets visibility on children. */
.unseen,
.unseen [style*='visibility'] {
    visibility: hidden !important;
}

.ad-banner {
    display: grid;
    box-sizing: border-box;
    width: min(320px, 100%);
    height: 50px;
    margin: 0 auto;
    place-items: center;
    border: 1px dashed var(--outline);
    border-radius: 8px;
    background: var(--well);
    color: var(--muted);
    font-family: Inter-Medium, sans-serif;
}

/* The web slider keeps a touch even once the page scrolls, so it must not do both. */
[role='slider'] {
    touch-action: none;
}

/* Android's slider redraws itself alone. The web's would lay out its whole window on each move. */
[role='slider'] > [aria-hidden] {
    display: block;
}

[role='slider'] > [aria-hidden] > div {
    contain: size layout;
}

/* Android does not draw an app that is behind another. */
.app-window.unseen {
    content-visibility: hidden;
}
