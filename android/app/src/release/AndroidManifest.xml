<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Only Metro needs the network. Delete this file when an ad or crash vendor is added. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
