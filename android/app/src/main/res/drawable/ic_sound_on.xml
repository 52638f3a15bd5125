<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="28dp"
    android:height="28dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M3,9.5 h3.5 l5.5,-4.5 v14 l-5.5,-4.5 h-3.5 z M15.5,9 q2,3 0,6 M18.5,6 q4.5,6 0,12"
        android:strokeColor="@color/ink"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
