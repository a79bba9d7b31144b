<resources>
    <string name="shortcut_walkie">Talkie</string>
    <string name="shortcut_group">Groupe</string>
    <string name="tile_online">En ligne</string>
    <string name="tile_offline">Hors ligne</string>
    <string name="stopped_title">Earshot est hors ligne</string>
    <string name="stopped_body">Vous ne recevez ni messages ni SOS. Appuyez pour passer en ligne.</string>
</resources>
