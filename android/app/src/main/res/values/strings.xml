<resources>
    <string name="app_name">Hong Kong Life Q</string>
</resources>
