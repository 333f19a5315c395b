<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- The 24-unit logo fills 66% of the visible 72 dp. -->
    <group
        android:scaleX="1.98"
        android:scaleY="1.98"
        android:translateX="30.24"
        android:translateY="30.24">
        <path
            android:pathData="M20.6 10.2A8.8 8.8 0 1 1 15.4 3.9M8 11.6l3.6 3.8L20.4 4.8"
            android:strokeColor="#06200A"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2.4" />
    </group>
</vector>
