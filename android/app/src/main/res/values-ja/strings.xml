<resources>
    <string name="shortcut_walkie">無線</string>
    <string name="shortcut_group">グループ</string>
    <string name="tile_online">オンライン</string>
    <string name="tile_offline">オフライン</string>
    <string name="stopped_title">Earshot はオフラインです</string>
    <string name="stopped_body">メッセージや SOS を受信できません。タップしてオンラインにします。</string>
</resources>
