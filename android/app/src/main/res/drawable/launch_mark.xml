<?xml version="1.0" encoding="utf-8"?>
<!-- RingMark at LaunchScreen's 96 dp, on the 288 dp canvas of Android 12's splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="300"
    android:viewportHeight="300">
    <group
        android:translateX="100"
        android:translateY="100">
        <path
            android:pathData="M8.03 48.5 A42 42 0 0 1 48.5 8.03"
            android:strokeColor="@color/fourfold_balance"
            android:strokeWidth="15" />
        <path
            android:pathData="M51.5 8.03 A42 42 0 0 1 91.97 48.5"
            android:strokeColor="@color/fourfold_investments"
            android:strokeWidth="15" />
        <path
            android:pathData="M91.97 51.5 A42 42 0 0 1 51.5 91.97"
            android:strokeColor="@color/fourfold_crypto"
            android:strokeWidth="15" />
        <path
            android:pathData="M48.5 91.97 A42 42 0 0 1 8.03 51.5"
            android:strokeColor="@color/fourfold_savings"
            android:strokeWidth="15" />
    </group>
</vector>
