.middle {
    align-items: center;
    justify-content: safe center;
    padding-inline: 32px;
    text-align: center;
}

.widget {
    --glyph: 24px;
    display: flex;
    gap: 8px;
    padding: 8px;
    border-radius: 28px;
}

.widget .key {
    flex: 1;
    height: 64px;
    border-radius: 20px;
}

.widget .key:not(.solid) {
    background: var(--well);
}

.app-grid {
    display: grid;
    grid-template-columns: repeat(4, minmax(0, 1fr));
    gap: 12px 0;
    margin-inline: -12px;
    font-size: 12px;
}

.landscape .app-grid {
    grid-template-columns: repeat(8, minmax(0, 1fr));
}

.app-grid .key {
    flex-direction: column;
    gap: 4px;
    padding-block: 8px;
    border-radius: 16px;
}

.app-grid span {
    max-width: 100%;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
}

.player {
    gap: 40px;
}

.landscape .player {
    flex-direction: row;
}

.record {
    width: min(100%, 250px);
}

.transport {
    --glyph: 26px;
    display: flex;
    justify-content: center;
    gap: 16px;
    padding-top: 16px;
}

.transport .key {
    width: 64px;
    height: 64px;
}

.settings-heading {
    display: grid;
    gap: 8px;
    padding-top: 16px;
}
