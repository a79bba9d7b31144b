<resources>
    <string name="shortcut_walkie">วิทยุ</string>
    <string name="shortcut_group">กลุ่ม</string>
    <string name="tile_online">ออนไลน์</string>
    <string name="tile_offline">ออฟไลน์</string>
    <string name="stopped_title">Earshot ออฟไลน์อยู่</string>
    <string name="stopped_body">คุณรับข้อความหรือ SOS ไม่ได้ แตะเพื่อออนไลน์</string>
</resources>
