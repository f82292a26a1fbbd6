<resources>
    <bool name="spillo_light_theme">false</bool>
</resources>
