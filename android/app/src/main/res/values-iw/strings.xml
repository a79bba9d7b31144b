<resources>
    <string name="shortcut_walkie">קשר</string>
    <string name="shortcut_group">קבוצה</string>
    <string name="tile_online">מחובר</string>
    <string name="tile_offline">מנותק</string>
    <string name="stopped_title">אין חיבור ב-Earshot</string>
    <string name="stopped_body">לא ניתן לקבל הודעות או SOS. יש להקיש כדי להתחבר.</string>
</resources>
