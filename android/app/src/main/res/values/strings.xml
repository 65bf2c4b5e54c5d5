<resources>
    <string name="app_name">Berm</string>
</resources>
