<resources>
    <string name="shortcut_walkie">Oba-oba</string>
    <string name="shortcut_group">Rukuni</string>
    <string name="tile_online">Kan layi</string>
    <string name="tile_offline">Ba layi</string>
    <string name="stopped_title">Earshot ba ya kan layi</string>
    <string name="stopped_body">Ba za ku iya karɓar saƙonni ko SOS ba. Taɓa don hawa layi.</string>
</resources>
