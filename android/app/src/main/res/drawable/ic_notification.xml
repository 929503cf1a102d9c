<?xml version="1.0" encoding="utf-8"?>
<!-- RingMark with wider gaps and strokes, which stay visible in the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="116"
    android:viewportHeight="116">
    <group
        android:translateX="8"
        android:translateY="8">
        <path
            android:pathData="M8.30 45 A42 42 0 0 1 45 8.30"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="18" />
        <path
            android:pathData="M55 8.30 A42 42 0 0 1 91.70 45"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="18" />
        <path
            android:pathData="M91.70 55 A42 42 0 0 1 55 91.70"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="18" />
        <path
            android:pathData="M45 91.70 A42 42 0 0 1 8.30 55"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="18" />
    </group>
</vector>
