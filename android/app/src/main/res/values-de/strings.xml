<resources>
    <string name="shortcut_walkie">Funk</string>
    <string name="shortcut_group">Gruppe</string>
    <string name="tile_online">Online</string>
    <string name="tile_offline">Offline</string>
    <string name="stopped_title">Earshot ist offline</string>
    <string name="stopped_body">Du empfängst keine Nachrichten und kein SOS. Tippe, um online zu gehen.</string>
</resources>
