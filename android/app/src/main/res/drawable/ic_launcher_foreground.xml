<?xml version="1.0" encoding="utf-8"?>
<!-- RingMark in BRAND_ZONE_COLORS at 48 dp, inside the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="225"
    android:viewportHeight="225">
    <group
        android:translateX="62.5"
        android:translateY="62.5">
        <path
            android:pathData="M8.03 48.5 A42 42 0 0 1 48.5 8.03"
            android:strokeColor="#C7FF70"
            android:strokeWidth="15" />
        <path
            android:pathData="M51.5 8.03 A42 42 0 0 1 91.97 48.5"
            android:strokeColor="#DD9BF5"
            android:strokeWidth="15" />
        <path
            android:pathData="M91.97 51.5 A42 42 0 0 1 51.5 91.97"
            android:strokeColor="#FFB454"
            android:strokeWidth="15" />
        <path
            android:pathData="M48.5 91.97 A42 42 0 0 1 8.03 51.5"
            android:strokeColor="#4FD8C0"
            android:strokeWidth="15" />
    </group>
</vector>
