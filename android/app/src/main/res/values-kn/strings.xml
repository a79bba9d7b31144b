<resources>
    <string name="shortcut_walkie">ವಾಕಿ</string>
    <string name="shortcut_group">ಗುಂಪು</string>
    <string name="tile_online">ಆನ್‌ಲೈನ್</string>
    <string name="tile_offline">ಆಫ್‌ಲೈನ್</string>
    <string name="stopped_title">Earshot ಆಫ್‌ಲೈನ್ ಆಗಿದೆ</string>
    <string name="stopped_body">ನಿಮಗೆ ಸಂದೇಶಗಳು ಅಥವಾ SOS ಬರುವುದಿಲ್ಲ. ಆನ್‌ಲೈನ್ ಆಗಲು ಟ್ಯಾಪ್ ಮಾಡಿ.</string>
</resources>
