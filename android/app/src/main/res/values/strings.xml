<resources>
    <string name="app_name">Keyway</string>
</resources>
