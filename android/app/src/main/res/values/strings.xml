<resources>
    <string name="app_name" translatable="false">Downbook</string>
</resources>
