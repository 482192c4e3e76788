<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="96" android:viewportHeight="96">
  <path android:pathData="M15 66L52.5 21.5A17 17 0 0 1 78.5 43.4L58 67.7C53 73.7 56 81 64 81" android:strokeColor="#FFFFFF" android:strokeWidth="11" android:strokeLineCap="round"/>
</vector>
