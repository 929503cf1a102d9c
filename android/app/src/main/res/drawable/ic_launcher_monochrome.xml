<?xml version="1.0" encoding="utf-8"?>
<!-- RingMark with wider gaps, which separate the arcs in a single colour. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="225"
    android:viewportHeight="225">
    <group
        android:translateX="62.5"
        android:translateY="62.5">
        <path
            android:pathData="M8.11 47 A42 42 0 0 1 47 8.11"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="15" />
        <path
            android:pathData="M53 8.11 A42 42 0 0 1 91.89 47"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="15" />
        <path
            android:pathData="M91.89 53 A42 42 0 0 1 53 91.89"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="15" />
        <path
            android:pathData="M47 91.89 A42 42 0 0 1 8.11 53"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="15" />
    </group>
</vector>
