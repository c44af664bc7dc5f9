<resources>
    <bool name="ground_is_light">false</bool>
</resources>
