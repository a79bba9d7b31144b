<resources>
    <string name="shortcut_walkie">Radio</string>
    <string name="shortcut_group">Grupa</string>
    <string name="tile_online">Online</string>
    <string name="tile_offline">Offline</string>
    <string name="stopped_title">Earshot jest offline</string>
    <string name="stopped_body">Nie odbierasz wiadomości ani SOS. Dotknij, aby się połączyć.</string>
</resources>
