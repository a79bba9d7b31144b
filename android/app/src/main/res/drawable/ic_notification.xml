<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M2.5,24a5.5,5.5 0,1 0,11 0a5.5,5.5 0,1 0,-11 0zM37.5,24a4,4 0,1 0,8 0a4,4 0,1 0,-8 0z" />
    <path
        android:pathData="M18.5,15.5a13,13 0,0 1,0 17M26,8.5a24,24 0,0 1,0 31"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="4" />
</vector>
