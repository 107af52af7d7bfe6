<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="48" android:viewportHeight="48">
  <group android:translateX="0" android:translateY="-1.5">
    <path android:fillColor="#f5a524" android:pathData="M9 24.5a15 15 0 0 1 30 0a1.5 1.5 0 0 1-1.5 1.5h-27A1.5 1.5 0 0 1 9 24.5z" />
    <path android:fillColor="#ffffff" android:pathData="M5.25 29.5h37.5a2.25 2.25 0 0 1 0 4.5H5.25a2.25 2.25 0 0 1 0-4.5zM5.25 37.5h21.5a2.25 2.25 0 0 1 0 4.5H5.25a2.25 2.25 0 0 1 0-4.5z" />
  </group>
</vector>
