<resources>
    <bool name="spillo_light_theme">true</bool>
</resources>
