<resources>
    <color name="ground">#0F151C</color>
    <color name="primary">#A8C7EC</color>
</resources>
