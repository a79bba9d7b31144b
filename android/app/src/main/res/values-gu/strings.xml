<resources>
    <string name="shortcut_walkie">વૉકી</string>
    <string name="shortcut_group">ગ્રૂપ</string>
    <string name="tile_online">ઑનલાઇન</string>
    <string name="tile_offline">ઑફલાઇન</string>
    <string name="stopped_title">Earshot ઑફલાઇન છે</string>
    <string name="stopped_body">તમને મેસેજ કે SOS મળી શકતા નથી. ઑનલાઇન થવા ટૅપ કરો.</string>
</resources>
