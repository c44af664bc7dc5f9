<resources>
    <bool name="ground_is_light">true</bool>
</resources>
