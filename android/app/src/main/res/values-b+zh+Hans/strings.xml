<resources>
    <string name="app_name">香港生活问</string>
</resources>
