<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@android:color/white"
        android:pathData="M8.05,2.21 h7.9 a0.46,0.46 0 0 1 0,0.92 h-7.9 a0.46,0.46 0 0 1 0,-0.92 z
            M7.95,4.06 h8.09 a0.8,0.8 0 0 1 0,1.6 h-8.09 a0.8,0.8 0 0 1 0,-1.6 z
            M7.86,6.92 h8.28 a1.13,1.13 0 0 1 0,2.27 h-8.28 a1.13,1.13 0 0 1 0,-2.27 z
            M7.88,10.66 h8.23 a1.34,1.34 0 0 1 0,2.69 h-8.23 a1.34,1.34 0 0 1 0,-2.69 z
            M7.86,14.81 h8.28 a1.13,1.13 0 0 1 0,2.27 h-8.28 a1.13,1.13 0 0 1 0,-2.27 z
            M7.95,18.34 h8.09 a0.8,0.8 0 0 1 0,1.6 h-8.09 a0.8,0.8 0 0 1 0,-1.6 z
            M8.05,20.86 h7.9 a0.46,0.46 0 0 1 0,0.92 h-7.9 a0.46,0.46 0 0 1 0,-0.92 z" />
    <path
        android:fillAlpha="0.55"
        android:fillColor="@android:color/white"
        android:pathData="M4.65,3.36 a11.34,11.34 0 0 0 0,17.27 z
            M19.35,3.36 a11.34,11.34 0 0 1 0,17.27 z" />
</vector>
