<resources>
    <string name="shortcut_walkie">वॉकी</string>
    <string name="shortcut_group">ग्रुप</string>
    <string name="tile_online">ऑनलाइन</string>
    <string name="tile_offline">ऑफलाइन</string>
    <string name="stopped_title">Earshot ऑफलाइन आहे</string>
    <string name="stopped_body">तुम्हाला मेसेज किंवा SOS मिळू शकत नाहीत. ऑनलाइन होण्यासाठी टॅप करा.</string>
</resources>
