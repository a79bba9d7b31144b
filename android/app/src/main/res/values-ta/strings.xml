<resources>
    <string name="shortcut_walkie">வாக்கி</string>
    <string name="shortcut_group">குழு</string>
    <string name="tile_online">ஆன்லைன்</string>
    <string name="tile_offline">ஆஃப்லைன்</string>
    <string name="stopped_title">Earshot ஆஃப்லைனில் உள்ளது</string>
    <string name="stopped_body">மெசேஜ்களையோ SOS-ஐயோ பெற முடியாது. ஆன்லைனுக்குச் செல்லத் தட்டவும்.</string>
</resources>
