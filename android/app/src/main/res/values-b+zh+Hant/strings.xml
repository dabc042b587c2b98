<resources>
    <string name="app_name">香港生活問</string>
</resources>
