<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/brand"
        android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M17,15h14a3,3 0,0 1,3 3v9a3,3 0,0 1,-3 3h-12l-5,5v-17a3,3 0,0 1,3 -3z" />
</vector>
