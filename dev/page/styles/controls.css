.beside {
    --left: calc(var(--screen-x) + var(--screen-width) + 48px);
    position: absolute;
    inset: 0 0 0 var(--left);
    padding: max(24px, var(--screen-y) - 10px) max(24px, 100vw - var(--left) - 752px) 24px 0;
    overflow: hidden auto;
}

/* A phone on its side leaves too little room, so the page scrolls sideways. */
.landscape .beside {
    min-width: 300px;
}

.desk.landscape body {
    overflow-x: auto;
}

.intro {
    display: grid;
    gap: 8px;
}

.beside .intro {
    padding-bottom: 20px;
}

.vitals {
    display: flex;
    flex-wrap: wrap;
    gap: 4px 20px;
    font:
        13px/20px Inter-Medium,
        sans-serif;
}

.vitals div {
    display: flex;
    gap: 6px;
}

.groups {
    columns: 280px;
    column-gap: 12px;
}

.group {
    margin-bottom: 12px;
    padding: 16px 16px 8px;
    border-radius: 16px;
    break-inside: avoid;
}

.group h3 {
    padding-bottom: 4px;
}

.actions {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    padding-block: 8px;
}

.action {
    --glyph: 16px;
    flex: 1 1 40%;
    justify-content: start;
    min-height: 48px;
    padding: 0 12px;
    border-radius: 12px;
    background: var(--well);
    font:
        13px/16px Inter-Medium,
        sans-serif;
    text-align: left;
}

.field {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    width: 100%;
    min-height: 48px;
    white-space: nowrap;
}

.field:focus-visible {
    border-radius: 4px;
    outline-offset: 2px;
}

.field :is(select, input) {
    min-width: 0;
    height: 48px;
    padding: 0;
    border: 0;
    background: var(--raised);
    color: inherit;
    font:
        13px Inter-SemiBold,
        sans-serif;
    text-align: right;
    cursor: pointer;
}

.field select {
    padding-right: 6px;
}

.tick {
    --glyph: 14px;
    box-sizing: border-box;
    display: grid;
    flex: none;
    width: 20px;
    height: 20px;
    place-items: center;
    border: 1.5px solid var(--outline);
    border-radius: 6px;
}

.switch {
    display: flex;
    width: 40px;
    padding: 4px;
    border: 2px solid var(--outline);
    border-radius: 16px;
    color: var(--outline);
}

.switch::before {
    content: '';
    width: 20px;
    height: 20px;
    border-radius: 10px;
    background: currentColor;
}

[aria-checked='true'] > :is(.tick, .switch) {
    border-color: var(--ink);
    background: var(--ink);
    color: var(--ground);
}

[aria-checked='true'] > .switch {
    justify-content: end;
}

.level {
    --glyph: 16px;
    display: flex;
    align-items: center;
    margin-right: -14px;
}

.level .grow {
    gap: 4px;
    padding-right: 8px;
}

.level-text {
    display: flex;
    justify-content: space-between;
    font:
        12px/16px Inter-Medium,
        sans-serif;
    font-variant-numeric: tabular-nums;
}

.meter {
    display: flex;
    height: 4px;
    overflow: clip;
    border-radius: 2px;
    background: var(--hairline);
}

.meter span {
    background: var(--ink);
}
