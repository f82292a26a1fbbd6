<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/spillo_brass</item>
        <item name="colorAccent">@color/spillo_brass</item>
        <item name="colorBackgroundFloating">@color/spillo_card</item>
        <item name="android:colorBackground">@color/spillo_background</item>
        <item name="android:colorBackgroundFloating">@color/spillo_card</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:statusBarColor">@color/spillo_background</item>
        <item name="android:windowBackground">@color/spillo_background</item>
        <item name="android:windowLightStatusBar">@bool/spillo_light_theme</item>
    </style>

    <style name="AppTheme.Launch">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
