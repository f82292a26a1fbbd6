<resources>
    <string name="app_name">Spillo</string>
</resources>
