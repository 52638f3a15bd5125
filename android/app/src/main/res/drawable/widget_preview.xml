<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="200dp"
    android:height="72dp"
    android:viewportWidth="200"
    android:viewportHeight="72">
    <path
        android:fillColor="@color/page"
        android:pathData="M24,0 h152 a24,24 0 0 1 24,24 v24 a24,24 0 0 1 -24,24 h-152 a24,24 0 0 1 -24,-24 v-24 a24,24 0 0 1 24,-24 z" />
    <path
        android:fillColor="@color/well"
        android:pathData="M24,6 h24 a18,18 0 0 1 18,18 v24 a18,18 0 0 1 -18,18 h-24 a18,18 0 0 1 -18,-18 v-24 a18,18 0 0 1 18,-18 z
            M88,6 h24 a18,18 0 0 1 18,18 v24 a18,18 0 0 1 -18,18 h-24 a18,18 0 0 1 -18,-18 v-24 a18,18 0 0 1 18,-18 z
            M152,6 h24 a18,18 0 0 1 18,18 v24 a18,18 0 0 1 -18,18 h-24 a18,18 0 0 1 -18,-18 v-24 a18,18 0 0 1 18,-18 z" />
    <path
        android:pathData="M29,36 h14
            M91,33.5 h3.5 l5.5,-4.5 v14 l-5.5,-4.5 h-3.5 z
            M103.5,33 q2,3 0,6 M106.5,30 q4.5,6 0,12
            M157,36 h14 M164,29 v14"
        android:strokeColor="@color/ink"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
