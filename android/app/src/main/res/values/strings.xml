<resources>
    <string name="app_name">Ambervial</string>
</resources>
