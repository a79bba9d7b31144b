<resources>
    <string name="shortcut_walkie">Vysílačka</string>
    <string name="shortcut_group">Skupina</string>
    <string name="tile_online">Online</string>
    <string name="tile_offline">Offline</string>
    <string name="stopped_title">Earshot je offline</string>
    <string name="stopped_body">Nemůžete přijímat zprávy ani SOS. Klepnutím se připojíte.</string>
</resources>
