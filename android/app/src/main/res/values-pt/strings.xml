<resources>
    <string name="shortcut_walkie">Walkie</string>
    <string name="shortcut_group">Grupo</string>
    <string name="tile_online">Online</string>
    <string name="tile_offline">Offline</string>
    <string name="stopped_title">O Earshot está offline</string>
    <string name="stopped_body">Você não pode receber mensagens nem SOS. Toque para ficar online.</string>
</resources>
