<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="Theme.Rackpocket" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:windowLightStatusBar">?attr/isLightTheme</item>

        <!-- The window shows the logo until JavaScript draws it in the same place. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_logo</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/page</item>
    </style>
</resources>
