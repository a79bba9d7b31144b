<resources>
    <string name="shortcut_walkie">Redio</string>
    <string name="shortcut_group">Kikundi</string>
    <string name="tile_online">Hewani</string>
    <string name="tile_offline">Si hewani</string>
    <string name="stopped_title">Earshot haiko hewani</string>
    <string name="stopped_body">Huwezi kupokea ujumbe wala SOS. Gusa ili uingie hewani.</string>
</resources>
