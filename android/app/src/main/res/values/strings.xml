<resources>
    <string name="app_name">Rackpocket</string>
</resources>
