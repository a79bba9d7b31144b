<resources>
    <string name="shortcut_walkie">무전</string>
    <string name="shortcut_group">그룹</string>
    <string name="tile_online">온라인</string>
    <string name="tile_offline">오프라인</string>
    <string name="stopped_title">Earshot이 오프라인입니다</string>
    <string name="stopped_body">메시지나 SOS를 받을 수 없습니다. 탭하여 온라인으로 전환하세요.</string>
</resources>
