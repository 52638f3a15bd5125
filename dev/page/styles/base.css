:root {
    --desk: #f3f4f6;
    --ground: #fff;
    --raised: #fff;
    --well: #f3f4f6;
    --ink: #000;
    --muted: #5b6270;
    --hairline: #e5e7eb;
    --outline: #858b96;
    --bezel: #111;
    --screen-x: 0px;
    --screen-y: 0px;
}

@media (prefers-color-scheme: dark) {
    :root {
        --desk: #0a0a0a;
        --ground: #000;
        --raised: #161616;
        --well: #222;
        --ink: #fff;
        --muted: #a0a0a0;
        --hairline: #2a2a2a;
        --outline: #757575;
        --bezel: #333;
    }
}

:root.desk {
    --screen-x: max(40px, round(down, (100vw - var(--screen-width) - 800px) / 2, 1px));
    --screen-y: round(down, (100vh - var(--screen-height)) / 2, 1px);
}

body {
    height: 100dvh;
    margin: 0;
    overflow: hidden;
    background: var(--desk);
    color: var(--ink);
    font:
        14px/20px Inter-Regular,
        sans-serif;
}

.for-readers {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: nowrap;
}

.starting {
    margin: 45vh 24px 0;
    color: var(--muted);
    text-align: center;
}
