<resources>
    <string name="app_name">Tactus</string>
</resources>
