<resources>
    <color name="window_background">#161210</color>
</resources>
