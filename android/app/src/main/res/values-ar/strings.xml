<resources>
    <string name="shortcut_walkie">اللاسلكي</string>
    <string name="shortcut_group">المجموعة</string>
    <string name="tile_online">متصل</string>
    <string name="tile_offline">غير متصل</string>
    <string name="stopped_title">Earshot غير متصل</string>
    <string name="stopped_body">لا يمكنك تلقي الرسائل أو نداءات SOS. انقر لبدء الاتصال.</string>
</resources>
