<resources>
    <string name="shortcut_walkie">Walkie</string>
    <string name="shortcut_group">Grupo</string>
    <string name="tile_online">Online</string>
    <string name="tile_offline">Offline</string>
    <string name="stopped_title">Offline ang Earshot</string>
    <string name="stopped_body">Hindi ka makakatanggap ng mensahe o SOS. I-tap para mag-online.</string>
</resources>
