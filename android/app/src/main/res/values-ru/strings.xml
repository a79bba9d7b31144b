<resources>
    <string name="shortcut_walkie">Рация</string>
    <string name="shortcut_group">Группа</string>
    <string name="tile_online">В сети</string>
    <string name="tile_offline">Не в сети</string>
    <string name="stopped_title">Earshot не в сети</string>
    <string name="stopped_body">Сообщения и SOS не приходят. Нажмите, чтобы подключиться.</string>
</resources>
