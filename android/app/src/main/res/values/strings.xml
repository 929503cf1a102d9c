<resources>
    <string name="app_name">Fourfold</string>
</resources>
