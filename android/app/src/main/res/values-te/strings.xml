<resources>
    <string name="shortcut_walkie">వాకీ</string>
    <string name="shortcut_group">గ్రూప్</string>
    <string name="tile_online">ఆన్‌లైన్</string>
    <string name="tile_offline">ఆఫ్‌లైన్</string>
    <string name="stopped_title">Earshot ఆఫ్‌లైన్‌లో ఉంది</string>
    <string name="stopped_body">మీకు మెసేజ్‌లు లేదా SOS అందవు. ఆన్‌లైన్‌కు వెళ్లడానికి ట్యాప్ చేయండి.</string>
</resources>
