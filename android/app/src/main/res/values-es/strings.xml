<resources>
    <string name="shortcut_walkie">Walkie</string>
    <string name="shortcut_group">Grupo</string>
    <string name="tile_online">En línea</string>
    <string name="tile_offline">Sin conexión</string>
    <string name="stopped_title">Earshot está desconectado</string>
    <string name="stopped_body">No puedes recibir mensajes ni SOS. Toca para conectarte.</string>
</resources>
