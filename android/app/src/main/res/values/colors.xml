<resources>
    <color name="felt">#08251A</color>
    <color name="text_cursor">#2196F3</color>
    <color name="picker_accent">#1565C0</color>
    <color name="picker_background">#FFFFFF</color>
</resources>
