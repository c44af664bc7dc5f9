<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- To load JavaScript from Metro, on every Android version. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="replace" />
</manifest>
