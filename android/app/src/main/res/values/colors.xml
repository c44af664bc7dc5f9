<resources>
    <color name="ground">#F6F8FB</color>
    <color name="primary">#27476B</color>
    <color name="icon_background">#27476B</color>
</resources>
