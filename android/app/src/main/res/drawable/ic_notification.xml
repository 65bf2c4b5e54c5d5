<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="80"
    android:viewportHeight="80">
    <group android:scaleX="1" android:scaleY="1" android:translateX="-5" android:translateY="-10">
        <path
            android:pathData="M18,72 H50 a22,22 0 0 0 0,-44 H43"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="13" />
        <path android:fillColor="#FFFFFF" android:pathData="M18,28 a7,7 0 1 0 14,0 a7,7 0 1 0 -14,0" />
    </group>
</vector>
