<resources>
    <color name="background">#F9FBFA</color>
    <color name="primary">#327B59</color>
    <color name="icon_background">#327B59</color>
</resources>
