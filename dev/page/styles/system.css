.system,
.scrim,
.asleep,
.status-bar,
.navigation-bar {
    position: absolute;
    z-index: 3;
}

.status-bar {
    --glyph: 14px;
    inset: 0 0 auto;
    width: 100%;
    height: var(--inset-top);
    padding: 0 22px;
    font:
        13px Inter-SemiBold,
        sans-serif;
}

.call-chip {
    --glyph: 12px;
    display: flex;
    padding: 4px 12px;
    border-radius: 10px;
    background: var(--ink);
    color: var(--ground);
}

.navigation-bar {
    inset: auto 0 0;
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    place-items: center;
    height: var(--inset-bottom);
}

.unfold {
    --glyph: 14px;
    grid-area: 1 / 3;
    gap: 6px;
    min-width: 48px;
    min-height: 48px;
    padding-inline: 8px;
    border-radius: 24px;
    font:
        12px Inter-Medium,
        sans-serif;
}

/* Turning the writing mode turns the grid and the label with it. */
.landscape .navigation-bar {
    inset: var(--inset-top) 0 0 auto;
    width: var(--inset-right);
    height: auto;
    writing-mode: vertical-lr;
}

.navigation-bar .glyph {
    writing-mode: horizontal-tb;
}

.asleep {
    inset: 0;
    width: 100%;
    background: #000;
}

.asleep,
.navigation-bar.off {
    color: #a0a0a0;
}

.backlight {
    will-change: opacity;
    position: absolute;
    z-index: 4;
    inset: 0;
    border-radius: inherit;
    pointer-events: none;
}

.clock-face {
    display: grid;
    gap: 4px;
    padding: 36px 4px 12px;
    font-size: 16px;
}

.landscape .clock-face {
    padding-block: 0;
}

.clock-face strong {
    font-size: 56px;
    line-height: 1;
    letter-spacing: -2px;
}

.tiles {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(max(130px, 22%), 1fr));
    gap: 8px;
}

.tile {
    background: var(--well);
    font-size: 13px;
    line-height: 18px;
    gap: 8px;
    padding-inline: 12px;
}

.notification-buttons,
.dialog-buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
}

.notification-buttons {
    padding: 0 12px 12px;
}

:is(.notification-buttons, .dialog-buttons) > * {
    flex: 1;
    white-space: nowrap;
}

.scrim {
    inset: var(--inset-top) var(--inset-right) var(--inset-bottom) var(--inset-left);
    display: grid;
    padding: 16px;
    overflow: auto;
    background: #0009;
}

.dialog {
    --glyph: 24px;
    box-sizing: border-box;
    width: min(100%, 340px);
    margin: auto;
    padding: 24px 20px 20px;
    border-radius: 28px;
    outline: none;
    text-align: center;
}

.dialog h2 {
    padding-bottom: 8px;
    font-size: 18px;
    line-height: 24px;
}

.time-fields,
.day-halves {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    padding-bottom: 8px;
    accent-color: var(--ink);
}

.time-fields {
    font:
        40px Inter-Medium,
        sans-serif;
}

.time-fields input {
    width: 88px;
    height: 68px;
    border: 1px solid var(--outline);
    border-radius: 12px;
    background: var(--well);
    color: inherit;
    font: inherit;
    text-align: center;
}

.day-halves input {
    margin: 0;
}
