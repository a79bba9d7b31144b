<resources>
    <string name="shortcut_walkie">वॉकी</string>
    <string name="shortcut_group">ग्रुप</string>
    <string name="tile_online">ऑनलाइन</string>
    <string name="tile_offline">ऑफ़लाइन</string>
    <string name="stopped_title">Earshot ऑफ़लाइन है</string>
    <string name="stopped_body">आपको मैसेज या SOS नहीं मिल सकते। ऑनलाइन होने के लिए टैप करें।</string>
</resources>
