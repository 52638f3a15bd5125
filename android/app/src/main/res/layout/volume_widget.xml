<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_card"
    android:orientation="horizontal"
    android:padding="4dp">

    <ImageButton
        android:id="@+id/widget_down"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_margin="2dp"
        android:layout_weight="1"
        android:background="@drawable/widget_key"
        android:contentDescription="@string/widget_down"
        android:src="@drawable/ic_minus" />

    <ImageButton
        android:id="@+id/widget_mute"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_margin="2dp"
        android:layout_weight="1"
        android:background="@drawable/widget_key"
        android:contentDescription="@string/widget_mute"
        android:src="@drawable/ic_sound_on" />

    <ImageButton
        android:id="@+id/widget_up"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_margin="2dp"
        android:layout_weight="1"
        android:background="@drawable/widget_key"
        android:contentDescription="@string/widget_up"
        android:src="@drawable/ic_plus" />
</LinearLayout>
