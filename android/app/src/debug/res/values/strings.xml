<resources>
    <string name="app_name">Daywick Dev</string>
</resources>
