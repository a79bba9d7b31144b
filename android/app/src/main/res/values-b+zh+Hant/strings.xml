<resources>
    <string name="shortcut_walkie">對講</string>
    <string name="shortcut_group">群組</string>
    <string name="tile_online">線上</string>
    <string name="tile_offline">離線</string>
    <string name="stopped_title">Earshot 已離線</string>
    <string name="stopped_body">你無法接收訊息或 SOS。輕觸即可上線。</string>
</resources>
