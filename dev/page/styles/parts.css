:where(.view, .dialog, .controls) :is(h2, h3, p, dl, dd) {
    margin: 0;
}

:where(.view, .dialog, .controls) :is(h2, h3, strong) {
    font-family: Inter-SemiBold, sans-serif;
    font-weight: normal;
}

:where(.view, .controls) h2 {
    font-family: Inter-Bold, sans-serif;
    font-size: 24px;
    line-height: 30px;
    letter-spacing: -0.5px;
    overflow-wrap: anywhere;
}

[data-text]::before {
    content: attr(data-text);
}

.glyph {
    flex: none;
    font: var(--glyph, 20px) / 1 Feather;
}

.muted {
    color: var(--muted);
}

.overline {
    color: var(--muted);
    font:
        12px/16px Inter-Bold,
        sans-serif;
    letter-spacing: 1.2px;
    text-transform: uppercase;
}

.centered {
    text-align: center;
}

.contents {
    display: contents;
}

.grow {
    display: grid;
    flex: 1;
    min-width: 0;
    overflow-wrap: anywhere;
}

.stack {
    display: grid;
    gap: 12px;
}

.key {
    box-sizing: border-box;
    display: inline-flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
}

.key:active {
    opacity: 0.7;
}

.key:focus-visible {
    outline: 2px solid currentColor;
    outline-offset: -4px;
}

.round {
    flex: none;
    width: 48px;
    height: 48px;
    border-radius: 999px;
}

.pill {
    min-height: 48px;
    padding: 0 16px;
    border-radius: 24px;
    background: var(--well);
    font-family: Inter-SemiBold, sans-serif;
}

.sheet {
    overflow: clip;
    border: 1px solid var(--hairline);
    border-radius: 20px;
    background: var(--raised);
}

.line {
    box-sizing: border-box;
    display: flex;
    align-items: center;
    gap: 12px;
    width: 100%;
    min-height: 56px;
    padding: 12px 16px;
    border-radius: 20px;
    text-align: left;
}

.key.solid {
    background: var(--ink);
    color: var(--ground);
}

/* A whole screen between the two bars. */
.view {
    position: absolute;
    inset: var(--inset-top) var(--inset-right) var(--inset-bottom) var(--inset-left);
    display: flex;
    flex-direction: column;
    gap: 20px;
    padding: 20px;
    overflow: hidden auto;
    outline: none;
    background: var(--ground);
    scrollbar-width: thin;
}

.view > * {
    flex: none;
}

.view > .last {
    margin-top: auto;
}
