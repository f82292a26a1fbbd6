<resources>
    <color name="spillo_background">#111316</color>
    <color name="spillo_card">#1B1E23</color>
    <color name="spillo_brass">#F2B632</color>
</resources>
