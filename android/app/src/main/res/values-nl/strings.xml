<resources>
    <string name="shortcut_walkie">Walkie</string>
    <string name="shortcut_group">Groep</string>
    <string name="tile_online">Online</string>
    <string name="tile_offline">Offline</string>
    <string name="stopped_title">Earshot is offline</string>
    <string name="stopped_body">Je kunt geen berichten of SOS ontvangen. Tik om online te gaan.</string>
</resources>
