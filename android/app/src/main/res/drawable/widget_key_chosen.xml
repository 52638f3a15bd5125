<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="@color/ripple">
    <item>
        <shape>
            <solid android:color="@color/ink" />
            <corners android:radius="18dp" />
        </shape>
    </item>
</ripple>
