<resources>
    <string name="app_name">Downbook</string>
</resources>
