<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.68" android:scaleY="0.68" android:translateX="24.08" android:translateY="20">
        <path
            android:pathData="M18,72 H50 a22,22 0 0 0 0,-44 H43"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="13" />
        <path android:fillColor="#FFFFFF" android:pathData="M18,28 a7,7 0 1 0 14,0 a7,7 0 1 0 -14,0" />
    </group>
</vector>
