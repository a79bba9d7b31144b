<resources>
    <string name="shortcut_walkie">Stație</string>
    <string name="shortcut_group">Grup</string>
    <string name="tile_online">Online</string>
    <string name="tile_offline">Offline</string>
    <string name="stopped_title">Earshot este offline</string>
    <string name="stopped_body">Nu poți primi mesaje sau SOS. Atinge ca să intri online.</string>
</resources>
