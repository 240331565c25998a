<resources>
    <string name="app_name">Almirah</string>
</resources>
