<resources>
    <string name="shortcut_walkie">Ασύρματος</string>
    <string name="shortcut_group">Ομάδα</string>
    <string name="tile_online">Σε σύνδεση</string>
    <string name="tile_offline">Εκτός</string>
    <string name="stopped_title">Το Earshot είναι εκτός σύνδεσης</string>
    <string name="stopped_body">Δεν λαμβάνετε μηνύματα ή SOS. Πατήστε για σύνδεση.</string>
</resources>
