<resources>
    <string name="shortcut_walkie">بی‌سیم</string>
    <string name="shortcut_group">گروه</string>
    <string name="tile_online">آنلاین</string>
    <string name="tile_offline">آفلاین</string>
    <string name="stopped_title">برنامه Earshot آفلاین است</string>
    <string name="stopped_body">نمی‌توانید پیام یا SOS دریافت کنید. برای آنلاین شدن بزنید.</string>
</resources>
