<?xml version="1.0" encoding="utf-8"?>
<resources>

    <style name="Base.Theme.Fourfold" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Visible from process start until React draws LaunchScreen over it. -->
        <item name="android:windowBackground">@drawable/launch_background</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>

        <!-- The date and time dialogs, and text selection. -->
        <item name="colorAccent">@color/fourfold_link</item>
        <item name="colorBackgroundFloating">@color/fourfold_surface</item>
        <item name="android:colorBackgroundFloating">@color/fourfold_surface</item>

        <item name="android:colorBackground">@color/fourfold_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>

    <style name="Theme.Fourfold" parent="Base.Theme.Fourfold" />
</resources>
