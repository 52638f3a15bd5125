<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@color/ink"
        android:pathData="M46.95,36.52 h14.1 a0.83,0.83 0 0 1 0,1.65 h-14.1 a0.83,0.83 0 0 1 0,-1.65 z
            M46.77,39.83 h14.45 a1.42,1.42 0 0 1 0,2.85 h-14.45 a1.42,1.42 0 0 1 0,-2.85 z
            M46.61,44.93 h14.78 a2.03,2.03 0 0 1 0,4.05 h-14.78 a2.03,2.03 0 0 1 0,-4.05 z
            M46.65,51.6 h14.7 a2.4,2.4 0 0 1 0,4.8 h-14.7 a2.4,2.4 0 0 1 0,-4.8 z
            M46.61,59.02 h14.78 a2.03,2.03 0 0 1 0,4.05 h-14.78 a2.03,2.03 0 0 1 0,-4.05 z
            M46.77,65.33 h14.45 a1.42,1.42 0 0 1 0,2.85 h-14.45 a1.42,1.42 0 0 1 0,-2.85 z
            M46.95,69.83 h14.1 a0.83,0.83 0 0 1 0,1.65 h-14.1 a0.83,0.83 0 0 1 0,-1.65 z" />
    <path
        android:fillAlpha="0.55"
        android:fillColor="@color/ink"
        android:pathData="M40.88,38.58 a20.25,20.25 0 0 0 0,30.84 z
            M67.12,38.58 a20.25,20.25 0 0 1 0,30.84 z" />
</vector>
