<resources>
    <string name="app_name">Thumbwheel</string>

    <string name="app_switch_label">Thumbwheel per-app volume</string>
    <string name="app_switch_description">Tells Thumbwheel which app is open, so that it can apply the volume you chose for that app. It cannot read your screen or what you type, and nothing leaves this phone.</string>

    <string name="channel_controls">Volume controls</string>
    <string name="channel_dimmer">Screen dimmer</string>

    <string name="tile_label">Volume button</string>

    <string name="widget_label">Media volume</string>
    <string name="widget_description">Turn media down, mute it or turn it up.</string>
    <string name="widget_down">Volume down</string>
    <string name="widget_up">Volume up</string>
    <string name="widget_mute">Mute</string>
    <string name="widget_unmute">Unmute</string>
</resources>
