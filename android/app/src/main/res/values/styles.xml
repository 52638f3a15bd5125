<resources>
    <!-- The accent colours the time picker, the text cursor and the selection handles. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/ink</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="seekBarStyle">@style/Slider</item>
    </style>

    <!-- The slider library gives its style to a wrapper. The view that takes touches is sized here. -->
    <style name="Slider" parent="Widget.AppCompat.SeekBar">
        <item name="android:minHeight">48dp</item>
    </style>

    <style name="SplashTheme" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/page</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_wheel</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
    </style>

    <style name="UnseenTheme" parent="android:Theme.Translucent.NoTitleBar">
        <item name="android:windowAnimationStyle">@null</item>
        <item name="android:windowDisablePreview">true</item>
    </style>
</resources>
