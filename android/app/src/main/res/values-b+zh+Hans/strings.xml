<resources>
    <string name="shortcut_walkie">对讲</string>
    <string name="shortcut_group">群组</string>
    <string name="tile_online">在线</string>
    <string name="tile_offline">离线</string>
    <string name="stopped_title">Earshot 已离线</string>
    <string name="stopped_body">你无法接收消息或 SOS。点按即可上线。</string>
</resources>
