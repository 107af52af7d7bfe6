<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp" android:height="48dp"
  android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="#0f172a" android:pathData="M24 2a22 22 0 1 0 .01 0z" />
  <path android:strokeColor="#ffffff" android:strokeWidth="2" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M14 19h4l2-3h8l2 3h4v13H14zM24 21.5a3.5 3.5 0 1 0 .01 0z" />
</vector>
