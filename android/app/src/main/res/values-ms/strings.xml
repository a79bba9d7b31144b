<resources>
    <string name="shortcut_walkie">Walkie</string>
    <string name="shortcut_group">Kumpulan</string>
    <string name="tile_online">Dalam talian</string>
    <string name="tile_offline">Luar talian</string>
    <string name="stopped_title">Earshot di luar talian</string>
    <string name="stopped_body">Anda tidak dapat menerima mesej atau SOS. Ketik untuk masuk talian.</string>
</resources>
