<resources>
    <string name="shortcut_walkie">Рація</string>
    <string name="shortcut_group">Група</string>
    <string name="tile_online">Онлайн</string>
    <string name="tile_offline">Офлайн</string>
    <string name="stopped_title">Earshot офлайн</string>
    <string name="stopped_body">Повідомлення та SOS не надходять. Торкніться, щоб підключитися.</string>
</resources>
