<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorAccent">@color/brand_text</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <item name="android:statusBarColor">@color/card</item>
        <item name="android:windowBackground">@color/card</item>
        <item name="android:windowLightStatusBar">true</item>
    </style>

    <!-- From Android 12 the system draws the launcher icon on the splash colour instead. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/brand_tint</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/brand_tint</item>
    </style>
</resources>
