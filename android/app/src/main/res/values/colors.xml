<resources>
    <color name="brand">#C8441F</color>
    <color name="danger">#B3122B</color>
    <color name="window_background">#F7F3F0</color>
</resources>
