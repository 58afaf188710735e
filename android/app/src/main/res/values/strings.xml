<resources>
    <string name="app_name">Ronda</string>
</resources>
