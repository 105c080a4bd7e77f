<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorPrimary">@color/primary</item>
    <item name="colorAccent">@color/accent</item>
    <item name="android:windowBackground">@color/primary</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
  </style>

  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/primary</item>
  </style>
</resources>
