<resources>
    <string name="shortcut_walkie">Walkie</string>
    <string name="shortcut_group">Grup</string>
    <string name="tile_online">Online</string>
    <string name="tile_offline">Offline</string>
    <string name="stopped_title">Earshot offline</string>
    <string name="stopped_body">Anda tidak bisa menerima pesan atau SOS. Ketuk untuk online.</string>
</resources>
