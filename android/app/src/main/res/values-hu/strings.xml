<resources>
    <string name="shortcut_walkie">Adóvevő</string>
    <string name="shortcut_group">Csoport</string>
    <string name="tile_online">Online</string>
    <string name="tile_offline">Offline</string>
    <string name="stopped_title">Az Earshot offline</string>
    <string name="stopped_body">Nem kapsz üzenetet és SOS-t. Koppints a kapcsolódáshoz.</string>
</resources>
