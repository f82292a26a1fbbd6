<resources>
    <color name="spillo_background">#F5F3EE</color>
    <color name="spillo_card">#FFFFFF</color>
    <color name="spillo_brass">#8A5A00</color>
</resources>
