<resources>
    <string name="app_name">Respite</string>
</resources>
