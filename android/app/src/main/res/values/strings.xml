<resources>
    <string name="app_name">HongKongLifeQ</string>
</resources>
