<resources>
    <string name="shortcut_walkie">Walkie</string>
    <string name="shortcut_group">Gruppo</string>
    <string name="tile_online">Online</string>
    <string name="tile_offline">Offline</string>
    <string name="stopped_title">Earshot è offline</string>
    <string name="stopped_body">Non puoi ricevere messaggi né SOS. Tocca per andare online.</string>
</resources>
