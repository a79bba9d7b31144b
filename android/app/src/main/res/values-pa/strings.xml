<resources>
    <string name="shortcut_walkie">ਵਾਕੀ</string>
    <string name="shortcut_group">ਗਰੁੱਪ</string>
    <string name="tile_online">ਆਨਲਾਈਨ</string>
    <string name="tile_offline">ਆਫ਼ਲਾਈਨ</string>
    <string name="stopped_title">Earshot ਆਫ਼ਲਾਈਨ ਹੈ</string>
    <string name="stopped_body">ਤੁਹਾਨੂੰ ਸੁਨੇਹੇ ਜਾਂ SOS ਨਹੀਂ ਮਿਲ ਸਕਦੇ। ਆਨਲਾਈਨ ਹੋਣ ਲਈ ਟੈਪ ਕਰੋ।</string>
</resources>
