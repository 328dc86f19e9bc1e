<resources>
    <string name="app_name">Daywick</string>
</resources>
