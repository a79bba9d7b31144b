<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.05"
        android:scaleY="1.05"
        android:translateX="28.8"
        android:translateY="28.8">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M2.5,24a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0zM37.5,24a4,4 0,1 0,8 0a4,4 0,1 0,-8 0z" />
        <path
            android:pathData="M18.5,15.5a13,13 0,0 1,0 17M26,8.5a24,24 0,0 1,0 31"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4" />
    </group>
</vector>
