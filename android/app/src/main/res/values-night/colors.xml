<resources>
    <!-- The date-time field turns night mode on for the Tournament theme. -->
    <color name="picker_accent">#E7BD4B</color>
    <color name="picker_background">#103A2A</color>
</resources>
