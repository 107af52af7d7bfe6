<resources>
  <style name="AppTheme" parent="Theme.EdgeToEdge">
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:windowBackground">@color/canvas</item>
    <item name="colorAccent">@color/link</item>
    <item name="enforceNavigationBarContrast">false</item>
  </style>

  <style name="LaunchTheme" parent="Theme.SplashScreen">
    <item name="postSplashScreenTheme">@style/AppTheme</item>
    <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launch</item>
    <item name="windowSplashScreenBackground">@color/canvas</item>
  </style>
</resources>
