<resources>
    <string name="shortcut_walkie">ሬዲዮ</string>
    <string name="shortcut_group">ቡድን</string>
    <string name="tile_online">መስመር ላይ</string>
    <string name="tile_offline">ከመስመር ውጭ</string>
    <string name="stopped_title">Earshot ከመስመር ውጭ ነው</string>
    <string name="stopped_body">መልዕክት ወይም SOS መቀበል አይችሉም። መስመር ላይ ለመግባት ይንኩ።</string>
</resources>
