<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@android:color/black" />
    <foreground android:drawable="@drawable/launcher_wheel" />
    <monochrome android:drawable="@drawable/launcher_wheel" />
</adaptive-icon>
