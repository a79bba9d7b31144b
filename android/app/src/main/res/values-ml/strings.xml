<resources>
    <string name="shortcut_walkie">വാക്കി</string>
    <string name="shortcut_group">ഗ്രൂപ്പ്</string>
    <string name="tile_online">ഓൺലൈൻ</string>
    <string name="tile_offline">ഓഫ്‌ലൈൻ</string>
    <string name="stopped_title">Earshot ഓഫ്‌ലൈനാണ്</string>
    <string name="stopped_body">സന്ദേശങ്ങളോ SOS-ഓ ലഭിക്കില്ല. ഓൺലൈനാകാൻ ടാപ്പ് ചെയ്യുക.</string>
</resources>
