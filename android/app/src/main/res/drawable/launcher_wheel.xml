<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="@android:color/white"
        android:pathData="M45.35,32.56 h17.3 a1.01,1.01 0 0 1 0,2.02 h-17.3 a1.01,1.01 0 0 1 0,-2.02 z
            M45.14,36.61 h17.73 a1.75,1.75 0 0 1 0,3.5 h-17.73 a1.75,1.75 0 0 1 0,-3.5 z
            M44.94,42.87 h18.13 a2.48,2.48 0 0 1 0,4.97 h-18.13 a2.48,2.48 0 0 1 0,-4.97 z
            M44.98,51.06 h18.03 a2.94,2.94 0 0 1 0,5.89 h-18.03 a2.94,2.94 0 0 1 0,-5.89 z
            M44.94,60.16 h18.13 a2.48,2.48 0 0 1 0,4.97 h-18.13 a2.48,2.48 0 0 1 0,-4.97 z
            M45.14,67.89 h17.73 a1.75,1.75 0 0 1 0,3.5 h-17.73 a1.75,1.75 0 0 1 0,-3.5 z
            M45.35,73.41 h17.3 a1.01,1.01 0 0 1 0,2.02 h-17.3 a1.01,1.01 0 0 1 0,-2.02 z" />
    <path
        android:fillAlpha="0.55"
        android:fillColor="@android:color/white"
        android:pathData="M37.9,35.08 a24.84,24.84 0 0 0 0,37.83 z
            M70.1,35.08 a24.84,24.84 0 0 1 0,37.83 z" />
</vector>
