<resources>
    <string name="app_name">Dosewren</string>
</resources>
