<resources>
    <string name="shortcut_walkie">واکی</string>
    <string name="shortcut_group">گروپ</string>
    <string name="tile_online">آن لائن</string>
    <string name="tile_offline">آف لائن</string>
    <string name="stopped_title">ایپ Earshot آف لائن ہے</string>
    <string name="stopped_body">آپ کو پیغامات یا SOS نہیں مل سکتے۔ آن لائن ہونے کے لیے ٹیپ کریں۔</string>
</resources>
