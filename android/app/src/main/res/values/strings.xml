<resources>
    <string name="app_name" translatable="false">Earshot</string>
    <string name="shortcut_walkie">Walkie</string>
    <string name="shortcut_group">Group</string>
    <string name="shortcut_sos" translatable="false">SOS</string>
    <string name="tile_online">Online</string>
    <string name="tile_offline">Offline</string>
    <string name="stopped_title">Earshot is offline</string>
    <string name="stopped_body">You can\'t receive messages or SOS. Tap to go online.</string>
</resources>
