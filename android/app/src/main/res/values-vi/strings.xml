<resources>
    <string name="shortcut_walkie">Bộ đàm</string>
    <string name="shortcut_group">Nhóm</string>
    <string name="tile_online">Trực tuyến</string>
    <string name="tile_offline">Ngoại tuyến</string>
    <string name="stopped_title">Earshot đang ngoại tuyến</string>
    <string name="stopped_body">Bạn không thể nhận tin nhắn hay SOS. Nhấn để bật trực tuyến.</string>
</resources>
