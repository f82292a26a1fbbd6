<resources>
    <!-- From Android 12 the system draws the launch screen, with the launcher icon on it. -->
    <style name="AppTheme.Launch">
        <item name="android:windowSplashScreenBackground">@color/spillo_background</item>
    </style>
</resources>
