<?xml version="1.0" encoding="utf-8"?>
<resources>

    <!-- From Android 12, the system's splash screen precedes android:windowBackground. -->
    <style name="Theme.Fourfold" parent="Base.Theme.Fourfold">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
        <item name="android:windowSplashScreenBackground">@color/fourfold_background</item>
    </style>
</resources>
