<resources>
    <string name="shortcut_walkie">ওয়াকি</string>
    <string name="shortcut_group">গ্রুপ</string>
    <string name="tile_online">অনলাইন</string>
    <string name="tile_offline">অফলাইন</string>
    <string name="stopped_title">Earshot অফলাইন</string>
    <string name="stopped_body">আপনি মেসেজ বা SOS পাবেন না। অনলাইন হতে ট্যাপ করুন।</string>
</resources>
