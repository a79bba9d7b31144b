<resources>
    <string name="shortcut_walkie">Telsiz</string>
    <string name="shortcut_group">Grup</string>
    <string name="tile_online">Çevrimiçi</string>
    <string name="tile_offline">Çevrimdışı</string>
    <string name="stopped_title">Earshot çevrimdışı</string>
    <string name="stopped_body">Mesaj veya SOS alamazsınız. Çevrimiçi olmak için dokunun.</string>
</resources>
