<resources>
    <string name="app_name" translatable="false">Liasse</string>
</resources>
